import { useMutation } from '@tanstack/react-query';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useState, type ReactElement } from 'react';
import { Controller, type FieldErrors } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { DiscardDialog } from '@/components/common/DiscardDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { useFieldScroll } from '@/hooks/form/useFieldScroll';
import { navigateBack } from '@/hooks/navigateBack';
import { useRecordForm } from '@/hooks/projects/useRecordForm';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import { convertToRecordContent, type RecordDraft, type RecordInput } from '@/lib/projectForm';

import { AnswerField } from './AnswerField';
import { RecordFormHeading } from './RecordFormHeading';
import { WhereAndWhenField } from './WhereAndWhenField';

/** No field key has a space, so this name cannot collide with one. */
const LOCATION_SCROLL_NAME = 'record location';

interface RecordFormScreenProps {
  title: string;
  draftName: string;
  initialDraft: RecordDraft;
}

export function RecordFormScreen({
  title,
  draftName,
  initialDraft,
}: RecordFormScreenProps): ReactElement {
  const { projects } = useAccount();
  const { adapters, toasts } = useServices();
  const { draft, form, isRestored, hasUnsavedInput, deleteDraft } = useRecordForm(
    draftName,
    initialDraft,
  );
  const guard = useDiscardGuard(hasUnsavedInput);
  const { scrollRef, trackFields, scrollToFirstError } = useFieldScroll();
  const [isPhotoBusyByKey, setIsPhotoBusyByKey] = useState<Record<string, boolean>>({});
  const isAddingPhoto = Object.values(isPhotoBusyByKey).includes(true);
  const save = useMutation({
    mutationFn: async (input: RecordInput) => {
      await projects.saveRecord(convertToRecordContent({ ...draft, input }));
      await deleteDraft();
    },
  });

  function saveRecord(input: RecordInput): void {
    save.mutate(input, {
      onSuccess: () => {
        toasts.showSuccess('Record saved');
        guard.allowExit();
        navigateBack();
      },
    });
  }

  function showErrors({ answers, location }: FieldErrors<RecordInput>): void {
    adapters.system.playHaptic('warning');
    scrollToFirstError({ ...answers, ...(location && { [LOCATION_SCROLL_NAME]: location }) });
  }

  return (
    <Screen
      title={title}
      backKind="close"
      background="surface"
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button
            label="Save record"
            isBusy={
              isAddingPhoto || form.formState.isSubmitting || save.isPending || save.isSuccess
            }
            onPress={form.handleSubmit(saveRecord, showErrors)}
          />
        </>
      }
    >
      <RecordFormHeading projectName={draft.projectName} fields={draft.fields} />
      {isRestored && (
        <Notice
          tone="info"
          icon={ClockCounterClockwiseIcon}
          message="Your unsaved record is back."
        />
      )}
      <View onLayout={trackFields(LOCATION_SCROLL_NAME)}>
        <WhereAndWhenField control={form.control} />
      </View>
      {draft.fields.map((field) => (
        <View key={field.key} onLayout={trackFields(field.key)}>
          <Controller
            control={form.control}
            name={`answers.${field.key}`}
            render={({ field: { value, onChange }, fieldState: { error } }) => (
              <AnswerField
                field={field}
                input={value}
                error={error?.message}
                onChange={onChange}
                onPhotoBusyChange={(isBusy) =>
                  setIsPhotoBusyByKey((current) => ({ ...current, [field.key]: isBusy }))
                }
              />
            )}
          />
        </View>
      ))}
      <DiscardDialog guard={guard} onDiscard={deleteDraft} />
    </Screen>
  );
}
