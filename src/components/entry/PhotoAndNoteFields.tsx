import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { TextField } from '@/components/common/TextField';
import { PhotoField } from '@/components/form/PhotoField';
import type { EntryFields } from '@/hooks/entry/useEntryForm';
import { MAX_NOTE_LENGTH } from '@/lib/entryValidation';

interface PhotoAndNoteFieldsProps {
  form: EntryFields;
  onPhotoBusyChange: (isBusy: boolean) => void;
  /** The keyboard has opened for the note, which is the form's last field. */
  onNoteKeyboardShow: () => void;
}

export function PhotoAndNoteFields({
  form,
  onPhotoBusyChange,
  onNoteKeyboardShow,
}: PhotoAndNoteFieldsProps): ReactElement {
  const { photos, note } = form.values;
  const [isNoteFocused, setIsNoteFocused] = useState(false);

  const handleKeyboardShow = useEffectEvent(() => isNoteFocused && onNoteKeyboardShow());
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return (
    <PhotoField
      photos={photos}
      onBusyChange={onPhotoBusyChange}
      error={form.getError('photos')}
      onChange={(nextPhotos) => form.setField('photos', nextPhotos)}
    >
      <TextField
        label="Note"
        isLabelHidden
        placeholder="Add a note"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        error={form.getError('note')}
        onChangeText={(text) => form.setField('note', text)}
        onFocus={() => setIsNoteFocused(true)}
        onBlur={() => setIsNoteFocused(false)}
        style={photos.length === 0 ? styles.noteBeside : styles.noteBelow}
      />
    </PhotoField>
  );
}

const styles = StyleSheet.create({
  noteBeside: { flex: 1 },
  noteBelow: { width: '100%' },
});
