import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const ICON_SIZE = 26;

interface RadioListProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One row for each option, so that long labels are shown in full. */
export function RadioList<Value extends string>({
  accessibilityLabel,
  options,
  value: selectedValue,
  onChange,
}: RadioListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onChange(value)}
        >
          <ListRow
            title={label}
            leading={
              value === selectedValue ? (
                <CheckCircleIcon size={ICON_SIZE} color={colors.primary} weight="fill" />
              ) : (
                <CircleIcon size={ICON_SIZE} color={colors.switchTrack} />
              )
            }
          />
        </Touchable>
      ))}
    </View>
  );
}
