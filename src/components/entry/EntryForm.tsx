import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { FishIcon } from 'phosphor-react-native/src/icons/Fish';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { DiscardDialog } from '@/components/common/DiscardDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useCurrentMinute } from '@/hooks/entry/useCurrentMinute';
import { useEntryActions } from '@/hooks/entry/useEntryActions';
import { useEntryForm } from '@/hooks/entry/useEntryForm';
import { useFieldScroll } from '@/hooks/form/useFieldScroll';
import type { Entry } from '@/lib/entry';
import { createEntryTime } from '@/lib/entryFormTime';
import { FATE_LABELS, KIND_LABELS } from '@/lib/entryLabels';
import type { SpeciesReference } from '@/lib/species';
import { tones } from '@/theme';

import { AmountFields } from './AmountFields';
import { CatchNotices } from './CatchNotices';
import { DeliveryNotice } from './DeliveryNotice';
import { DetailRows } from './DetailRows';
import { PhotoAndNoteFields } from './PhotoAndNoteFields';
import { SaveQuestionDialog } from './SaveQuestionDialog';
import { SpeciesField } from './SpeciesField';

const KIND_OPTIONS = [
  { value: 'sighting', label: KIND_LABELS.sighting, icon: BinocularsIcon },
  { value: 'catch', label: KIND_LABELS.catch, icon: FishIcon },
] as const;

const FATE_OPTIONS = [
  { value: 'kept', label: FATE_LABELS.kept },
  { value: 'released', label: FATE_LABELS.released },
] as const;

interface EntryFormProps {
  /** The entry to edit. Without it, the form logs a new one. */
  savedEntry?: Entry;
  initialSpecies?: SpeciesReference | null;
}

export function EntryForm(props: EntryFormProps): ReactElement {
  const [resetCount, setResetCount] = useState(0);
  return <FormScreen key={resetCount} {...props} onReset={() => setResetCount(resetCount + 1)} />;
}

function FormScreen({
  savedEntry,
  initialSpecies = null,
  onReset,
}: EntryFormProps & { onReset: () => void }): ReactElement {
  const form = useEntryForm(savedEntry, initialSpecies);
  const { scrollRef, trackFields, scrollToFirstError } = useFieldScroll();
  const actions = useEntryActions(form, savedEntry, scrollToFirstError);
  const currentMinute = useCurrentMinute();
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const { values, setField } = form;
  const time = values.time ?? createEntryTime(new Date(currentMinute));

  return (
    <Screen
      title={savedEntry ? 'Edit entry' : 'New entry'}
      backKind="close"
      background="surface"
      scrollRef={scrollRef}
      headerAction={
        savedEntry && (
          <IconButton
            icon={TrashIcon}
            label="Delete entry"
            color={tones.danger.foreground}
            onPress={actions.deleteEntry}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={actions.error} />
          <Button
            label={savedEntry ? 'Save changes' : `Save ${values.kind}`}
            isBusy={actions.isBusy || isAddingPhotos}
            onPress={actions.saveEntry}
          />
        </>
      }
    >
      {savedEntry && <DeliveryNotice entryId={savedEntry.id} />}
      {form.isRestored && (
        <Notice
          tone="info"
          icon={NotePencilIcon}
          title={savedEntry ? 'Your unsaved changes are back' : 'Your unfinished entry is back'}
          action={{
            label: savedEntry ? 'Discard them' : 'Start over',
            onPress: () => form.deleteDraft().then(onReset),
          }}
        />
      )}
      <SegmentedControl
        accessibilityLabel="Type of entry"
        options={KIND_OPTIONS}
        value={values.kind}
        onChange={(kind) => setField('kind', kind)}
      />
      <View onLayout={trackFields('species')}>
        <SpeciesField form={form} hasSuggestions={!savedEntry} />
      </View>
      <View onLayout={trackFields('count', 'lengthCm', 'weightKg', 'distanceM')}>
        <AmountFields form={form} />
      </View>
      {values.kind === 'catch' && (
        <>
          <CatchNotices values={values} time={time} />
          <SegmentedControl
            accessibilityLabel="Kept or released"
            options={FATE_OPTIONS}
            value={values.fate}
            onChange={(fate) => setField('fate', fate)}
          />
        </>
      )}
      <View onLayout={trackFields('location', 'time', 'gear', 'behaviour')}>
        <DetailRows form={form} time={time} now={currentMinute} savedEntry={savedEntry} />
      </View>
      <View onLayout={trackFields('photos', 'note')}>
        <PhotoAndNoteFields
          form={form}
          onPhotoBusyChange={setIsAddingPhotos}
          onNoteKeyboardShow={() => scrollRef.current?.scrollToEnd()}
        />
      </View>
      <SaveQuestionDialog form={form} actions={actions} />
      <DiscardDialog
        guard={actions.guard}
        title={savedEntry ? undefined : 'Discard this entry?'}
        onDiscard={form.deleteDraft}
      />
    </Screen>
  );
}
