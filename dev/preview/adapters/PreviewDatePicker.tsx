import { format, isValid, parse } from 'date-fns';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import type { DatePickerProps } from '@/services/device/system';
import { colors, radii, sizes, spacing, typography } from '@/theme';

const MODES = {
  date: { label: 'Date', inputType: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { label: 'Date and time', inputType: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function PreviewDatePicker(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate } = props;
  const { label, inputType, pattern } = MODES[props.mode];
  const [text, setText] = useState(format(value, pattern));
  const selectedDate = parse(text, pattern, value);

  // A phone's picker cannot leave its range either.
  function confirmDate(): void {
    if (minimumDate && selectedDate < minimumDate) props.onConfirm(minimumDate);
    else if (maximumDate && selectedDate > maximumDate) props.onConfirm(maximumDate);
    else props.onConfirm(selectedDate);
  }

  return (
    <BottomSheet title={props.title} onDismiss={props.onCancel}>
      <View testID="date-picker" style={styles.content}>
        <Field label={label}>
          <input
            data-testid="date-picker-input"
            aria-label={label}
            type={inputType}
            value={text}
            min={minimumDate && format(minimumDate, pattern)}
            max={maximumDate && format(maximumDate, pattern)}
            onChange={(event) => setText(event.target.value)}
            style={inputStyle}
          />
        </Field>
        <Button label="Done" isDisabled={!isValid(selectedDate)} onPress={confirmDate} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  height: sizes.input,
  paddingInline: spacing.sm,
  border: `2px solid ${colors.border}`,
  borderRadius: radii.input,
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
