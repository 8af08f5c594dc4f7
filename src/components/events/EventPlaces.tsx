import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { ProgressBar } from '@/components/common/ProgressBar';
import { describePlaces } from '@/lib/event';
import type { EventResponse } from '@/services/api/generated';

export function EventPlaces({ event }: { event: EventResponse }): ReactElement {
  return (
    <View style={styles.places}>
      <Caption>{describePlaces(event)}</Caption>
      {event.capacity !== null && (
        <ProgressBar
          progress={event.rsvpCount / event.capacity}
          accessibilityLabel="Places taken"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  places: { flexGrow: 1, flexShrink: 1, gap: 6 },
});
