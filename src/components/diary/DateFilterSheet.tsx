import { endOfDay } from 'date-fns';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { useAdapters } from '@/hooks/useServices';
import { isSameRange, listDayRangePresets, moveRangeEnd, type DayRange } from '@/lib/diaryFilter';
import { getDateOfDay, getDayNumber } from '@/lib/diaryIndex';
import { formatLongDate } from '@/lib/formatting';

const END_LABELS = { firstDay: 'From', lastDay: 'To' };

interface DateFilterSheetProps {
  dayRange: DayRange | null;
  today: Date;
  onSelect: (dayRange: DayRange | null) => void;
  onDismiss: () => void;
}

export function DateFilterSheet({
  dayRange,
  today,
  onSelect,
  onDismiss,
}: DateFilterSheetProps): ReactElement {
  const { DatePicker } = useAdapters();
  const [customRange, setCustomRange] = useState(
    dayRange ?? { firstDay: getDayNumber(today), lastDay: getDayNumber(today) },
  );
  const [editedEnd, setEditedEnd] = useState<keyof DayRange | null>(null);
  const presets = [{ label: 'Any time', dayRange: null }, ...listDayRangePresets(today)];

  function selectRange(range: DayRange | null): void {
    onDismiss();
    onSelect(range);
  }

  return (
    <>
      <BottomSheet title="Dates" onDismiss={onDismiss}>
        <ChipGroup>
          {presets.map(({ label, dayRange: range }) => (
            <Chip
              key={label}
              label={label}
              isSelected={isSameRange(range, dayRange)}
              onPress={() => selectRange(range)}
            />
          ))}
        </ChipGroup>
        <ListGroup variant="outlined">
          {(['firstDay', 'lastDay'] as const).map((end) => (
            <ListRow
              key={end}
              icon={CalendarDotsIcon}
              title={END_LABELS[end]}
              value={formatLongDate(getDateOfDay(customRange[end]))}
              onPress={() => setEditedEnd(end)}
            />
          ))}
        </ListGroup>
        <Button label="Show these dates" onPress={() => selectRange(customRange)} />
      </BottomSheet>
      {editedEnd && (
        <DatePicker
          mode="date"
          title={END_LABELS[editedEnd]}
          value={getDateOfDay(customRange[editedEnd])}
          maximumDate={endOfDay(today)}
          onConfirm={(date) => {
            setEditedEnd(null);
            setCustomRange(moveRangeEnd(customRange, editedEnd, getDayNumber(date)));
          }}
          onCancel={() => setEditedEnd(null)}
        />
      )}
    </>
  );
}
