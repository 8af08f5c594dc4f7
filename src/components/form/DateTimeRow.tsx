import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { useAdapters } from '@/hooks/useServices';
import { formatDayAndTime } from '@/lib/formatting';
import type { DatePickerProps } from '@/services/device/system';

import { FormRow } from './FormRow';

type DateRange = Pick<DatePickerProps, 'minimumDate' | 'maximumDate'>;

interface DateTimeRowProps {
  label?: string;
  value: Date;
  onChange: (value: Date) => void;
  /** Called when the picker opens, so that a limit of "now" is current. */
  getRange?: (now: Date) => DateRange;
  /** Short text at the end of the row. */
  note?: string;
  error?: string;
}

/** A row for an outlined `ListGroup`. */
export function DateTimeRow({
  label = 'Date and time',
  value,
  onChange,
  getRange,
  note,
  error,
}: DateTimeRowProps): ReactElement {
  const { DatePicker } = useAdapters();
  const [openRange, setOpenRange] = useState<DateRange | null>(null);
  const text = formatDayAndTime(value);
  return (
    <FormRow error={error}>
      <ListRow
        icon={ClockIcon}
        title={text}
        value={note}
        accessibilityLabel={`${label}: ${text}`}
        onPress={() => setOpenRange(getRange?.(new Date()) ?? {})}
      />
      {openRange && (
        <DatePicker
          mode="datetime"
          title={label}
          value={value}
          {...openRange}
          onConfirm={(date) => {
            setOpenRange(null);
            onChange(date);
          }}
          onCancel={() => setOpenRange(null)}
        />
      )}
    </FormRow>
  );
}
