import { AnchorIcon } from 'phosphor-react-native/src/icons/Anchor';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ListRow } from '@/components/common/ListRow';
import { TextField } from '@/components/common/TextField';
import { FormRow } from '@/components/form/FormRow';
import { useAccount } from '@/hooks/useAccount';
import { listChoices, type ChoiceName } from '@/lib/entryForm';
import { MAX_CHOICE_LENGTH } from '@/lib/entryValidation';
import { spacing } from '@/theme';

const APPEARANCES = {
  gear: { label: 'Gear', icon: AnchorIcon, example: 'Such as hoop net' },
  behaviour: { label: 'Behaviour', icon: WavesIcon, example: 'Such as bow riding' },
};

interface ChoiceRowProps {
  name: ChoiceName;
  /** Empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

/** The gear or the behaviour: a standard choice, or the user's own words. */
export function ChoiceRow({ name, value, onChange, error }: ChoiceRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, icon } = APPEARANCES[name];
  const text = value.trim();
  return (
    <FormRow error={error}>
      <ListRow
        icon={icon}
        title={text || `Add ${label.toLowerCase()}`}
        accessibilityLabel={`${label}: ${text || 'not set'}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onDismiss={() => setIsOpen(false)}>
          <ChoiceList
            name={name}
            value={value}
            onChange={onChange}
            onDone={() => setIsOpen(false)}
          />
        </BottomSheet>
      )}
    </FormRow>
  );
}

/** Passes each keystroke on, so that dismissing the sheet loses no typed text. */
function ChoiceList({
  name,
  value,
  onChange,
  onDone,
}: ChoiceRowProps & { onDone: () => void }): ReactElement {
  const { diary } = useAccount();
  const [choices] = useState(() => listChoices(name, diary.listEntries()));
  const [customText, setCustomText] = useState(choices.includes(value) ? '' : value);

  function selectChoice(choice: string): void {
    onChange(choice);
    onDone();
  }

  return (
    <>
      <ChipGroup>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={choice}
            isSelected={choice === value}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </ChipGroup>
      <TextField
        label="In your own words"
        placeholder={APPEARANCES[name].example}
        maxLength={MAX_CHOICE_LENGTH}
        returnKeyType="done"
        value={customText}
        onChangeText={(text) => {
          setCustomText(text);
          onChange(text);
        }}
        onSubmitEditing={onDone}
      />
      <View style={styles.buttons}>
        <Button
          label="Leave blank"
          variant="secondary"
          onPress={() => selectChoice('')}
          style={styles.button}
        />
        <Button label="Done" onPress={onDone} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.xs },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
