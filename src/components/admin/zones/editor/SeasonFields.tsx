import { parseISO } from 'date-fns';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { ZoneFormControl } from '@/hooks/adminZones/useZoneForm';
import { useAdapters } from '@/hooks/useServices';
import { NO_SEASON } from '@/lib/adminZoneForm';
import { formatIsoDate, formatLongDate } from '@/lib/formatting';

const DATE_LABELS = { start: 'First day', end: 'Last day' };

type DateName = keyof typeof DATE_LABELS;

export function SeasonFields({ control }: { control: ZoneFormControl }): ReactElement {
  const { DatePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name: 'season' });
  const [openDateName, setOpenDateName] = useState<DateName | null>(null);
  const season = field.value;
  const hasDates = season.start !== null || season.end !== null;

  function getPickerDate(name: DateName): Date {
    const isoDate = season[name] ?? season.start;
    return isoDate === null ? new Date() : parseISO(isoDate);
  }

  function renderDateRow(name: DateName): ReactElement {
    const isoDate = season[name];
    const text = isoDate === null ? 'Not set' : formatLongDate(parseISO(isoDate));
    return (
      <ListRow
        icon={CalendarBlankIcon}
        title={DATE_LABELS[name]}
        value={text}
        accessibilityLabel={`${DATE_LABELS[name]}: ${text}`}
        onPress={() => setOpenDateName(name)}
      />
    );
  }

  return (
    <>
      <Field
        label="Closed season"
        hint={hasDates ? 'Both days are included.' : 'Without dates, the zone is always closed.'}
        error={fieldState.error?.message}
      >
        <ListGroup variant="outlined">
          {renderDateRow('start')}
          {renderDateRow('end')}
          <SwitchRow
            icon={RepeatIcon}
            title="Repeats every year"
            isOn={season.isAnnual}
            onChange={(isAnnual) => field.onChange({ ...season, isAnnual })}
          />
        </ListGroup>
      </Field>
      {hasDates && (
        <Button label="Clear dates" variant="text" onPress={() => field.onChange(NO_SEASON)} />
      )}
      {openDateName && (
        <DatePicker
          mode="date"
          title={DATE_LABELS[openDateName]}
          value={getPickerDate(openDateName)}
          onConfirm={(date) => {
            setOpenDateName(null);
            field.onChange({ ...season, [openDateName]: formatIsoDate(date) });
          }}
          onCancel={() => setOpenDateName(null)}
        />
      )}
    </>
  );
}
