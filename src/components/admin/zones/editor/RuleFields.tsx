import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/common/TextField';
import type { ZoneFormControl } from '@/hooks/adminZones/useZoneForm';
import { MAX_RULE_COUNT, MAX_RULE_LENGTH } from '@/lib/adminZoneForm';
import { colors, spacing } from '@/theme';

import { SectionHeading } from '../SectionHeading';

export function RuleFields({ control }: { control: ZoneFormControl }): ReactElement {
  const { fields, append, remove, move } = useFieldArray({ control, name: 'rules' });
  return (
    <>
      <SectionHeading title="Rules" hint="Alerts show the main rule, so keep it short." />
      {fields.map(({ id }, index) => {
        const label = index === 0 ? 'Main rule' : `Rule ${index + 1}`;
        return (
          <View key={id}>
            <View style={styles.header}>
              <AppText
                variant="captionStrong"
                color={index === 0 ? colors.primary : colors.textSecondary}
                style={styles.label}
              >
                {label}
              </AppText>
              {index > 0 && (
                <IconButton
                  icon={ArrowUpIcon}
                  label={`Move rule ${index + 1} up`}
                  variant="plain"
                  color={colors.textSecondary}
                  onPress={() => move(index, index - 1)}
                />
              )}
              <IconButton
                icon={XIcon}
                label={`Remove rule ${index + 1}`}
                variant="plain"
                color={colors.textSecondary}
                onPress={() => remove(index)}
              />
            </View>
            <Controller
              control={control}
              name={`rules.${index}.text`}
              render={({ field }) => (
                <TextField
                  ref={field.ref}
                  label={label}
                  isLabelHidden
                  multiline
                  placeholder="What is or isn’t allowed here?"
                  maxLength={MAX_RULE_LENGTH}
                  value={field.value}
                  onChangeText={field.onChange}
                />
              )}
            />
          </View>
        );
      })}
      {fields.length < MAX_RULE_COUNT && (
        <Button
          label="Add a rule"
          icon={PlusIcon}
          variant="secondary"
          isCompact
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.xs },
  label: { flex: 1, paddingHorizontal: spacing.xxs },
});
