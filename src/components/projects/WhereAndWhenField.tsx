import { formatDistanceStrict } from 'date-fns';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Field } from '@/components/common/Field';
import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import { DateTimeRow } from '@/components/form/DateTimeRow';
import { LocationRow } from '@/components/form/LocationRow';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { isRecordTimeCurrent, type RecordInput } from '@/lib/projectForm';

export function WhereAndWhenField({ control }: { control: Control<RecordInput> }): ReactElement {
  const location = useController({ control, name: 'location' });
  const { field: recordedAt } = useController({ control, name: 'recordedAt' });
  const now = useCurrentTime();
  const isTimeCurrent = isRecordTimeCurrent(recordedAt.value, now);
  return (
    <Field label="Where and when" isRequired>
      <ListGroup variant="outlined">
        <LocationRow
          value={location.field.value}
          placeholder={isTimeCurrent ? undefined : 'Tap to place a pin'}
          error={location.fieldState.error?.message}
          onChange={location.field.onChange}
        />
        <DateTimeRow
          value={new Date(recordedAt.value)}
          getRange={(maximumDate) => ({ maximumDate })}
          onChange={(date) => recordedAt.onChange(date.toISOString())}
        />
      </ListGroup>
      {!isTimeCurrent && !location.field.value?.isPinned && (
        <Notice
          tone="warning"
          icon={ClockCountdownIcon}
          title={`This record is from ${formatDistanceStrict(recordedAt.value, now)} ago`}
          message="Check the time, and that the position is where you were then."
        />
      )}
    </Field>
  );
}
