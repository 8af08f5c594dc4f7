import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { LocationPicker } from '@/components/form/LocationPicker';
import type { EntryActions } from '@/hooks/entry/useEntryActions';
import type { EntryFields } from '@/hooks/entry/useEntryForm';
import { formatCoordinates } from '@/lib/coordinates';

interface SaveQuestionDialogProps {
  form: EntryFields;
  actions: EntryActions;
}

export function SaveQuestionDialog({
  form,
  actions,
}: SaveQuestionDialogProps): ReactElement | null {
  const { question, confirmQuestion, dismissQuestion } = actions;
  const [isMovingPin, setIsMovingPin] = useState(false);

  if (isMovingPin) {
    return (
      <LocationPicker
        title="Position"
        initialLocation={form.values.location}
        onConfirm={(location) => form.setField('location', location)}
        onDismiss={() => setIsMovingPin(false)}
      />
    );
  }
  if (!question) {
    return null;
  }
  const answerProps = {
    cancelLabel: 'Keep editing',
    onConfirm: () => confirmQuestion(question),
    onCancel: dismissQuestion,
  };
  if (question.topic === 'closure') {
    const { name, type } = question.zone;
    return (
      <ConfirmDialog
        title={type === 'no_take' ? 'This is a no-take zone' : 'This zone is closed'}
        message={`Your catch is inside ${name}. You can still save it: your diary is private, and an entry is never shared as an accusation.`}
        confirmLabel="Save anyway"
        {...answerProps}
      />
    );
  }
  return (
    <ConfirmDialog
      title="Is this where it happened?"
      message={`You set an earlier time, and the position is still ${formatCoordinates(question.entry)}.`}
      confirmLabel="Yes, save it here"
      {...answerProps}
    >
      <Button
        label="Move the pin"
        variant="secondary"
        onPress={() => {
          dismissQuestion();
          setIsMovingPin(true);
        }}
      />
    </ConfirmDialog>
  );
}
