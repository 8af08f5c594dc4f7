import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import { PinMap } from '@/components/common/PinMap';
import { DateTimeRow } from '@/components/form/DateTimeRow';
import { LocationRow } from '@/components/form/LocationRow';
import type { EntryFields } from '@/hooks/entry/useEntryForm';
import type { Entry } from '@/lib/entry';
import { needsPositionCheck } from '@/lib/entryForm';
import {
  applyPickedTime,
  describeForeignOffset,
  getPickerRange,
  getWallClock,
  type EntryTime,
} from '@/lib/entryFormTime';
import { spacing } from '@/theme';

import { ChoiceRow } from './ChoiceRow';

interface DetailRowsProps {
  form: EntryFields;
  /** The chosen time, else the current one. */
  time: EntryTime;
  now: number;
  savedEntry: Entry | undefined;
}

/** Where, when and how. */
export function DetailRows({ form, time, now, savedEntry }: DetailRowsProps): ReactElement {
  const { values, setField, getError } = form;
  const { location } = values;
  const savedTime = savedEntry
    ? { observedAt: savedEntry.observedAt, utcOffsetMinutes: savedEntry.utcOffsetMinutes }
    : null;
  const choiceName = values.kind === 'catch' ? 'gear' : 'behaviour';

  return (
    <View style={styles.section}>
      {savedEntry && location && (
        <PinMap pin={location} accessibilityLabel="Map of the entry’s position" height={132} />
      )}
      <ListGroup variant="outlined">
        <LocationRow
          value={location}
          error={getError('location')}
          onChange={(pinned) => setField('location', pinned)}
        />
        <DateTimeRow
          value={getWallClock(time)}
          note={values.time ? (describeForeignOffset(time) ?? undefined) : 'Now'}
          error={getError('time')}
          getRange={(openedAt) => getPickerRange(openedAt, savedTime)}
          onChange={(wallClock) => {
            setField('time', applyPickedTime(wallClock, savedTime));
            form.validateField('time');
          }}
        />
        <ChoiceRow
          name={choiceName}
          value={values[choiceName]}
          error={getError(choiceName)}
          onChange={(choice) => setField(choiceName, choice)}
        />
      </ListGroup>
      {location && needsPositionCheck(values, now) && (
        <Notice
          tone="warning"
          icon={ClockCounterClockwiseIcon}
          title="Is this where it happened?"
          message="You set an earlier time. Tap the position to move the pin."
          action={{
            label: 'Yes, it is',
            onPress: () => setField('location', { ...location, isPinned: true }),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
