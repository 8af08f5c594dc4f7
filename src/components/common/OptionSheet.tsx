import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme';

import { BottomSheet } from './BottomSheet';
import { ListRow, type ListRowProps } from './ListRow';
import type { Option } from './SegmentedControl';

type SheetOption<Value extends string> = Option<Value> &
  Pick<ListRowProps, 'subtitle' | 'tone' | 'leading'>;

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValue?: Value | null;
  /** Called after `onDismiss`. */
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

/** A pick list or an action menu. Open while it is mounted. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onDismiss,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <View>
        {options.map(({ value, label, ...rowProps }) => (
          <ListRow
            key={value}
            {...rowProps}
            title={label}
            accessibilityLabel={value === selectedValue ? `${label}, selected` : undefined}
            trailing={
              value === selectedValue && (
                <CheckIcon size={20} color={colors.primary} weight="bold" />
              )
            }
            onPress={() => {
              onDismiss();
              onSelect(value);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
