import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { describePlaces } from '@/lib/event';
import type { EventResponse } from '@/services/api/generated';
import { colors } from '@/theme';

export function EventPlaces({ event }: { event: EventResponse }): ReactElement {
  return (
    <View style={styles.places}>
      <AppText variant="caption" color={colors.textSecondary}>
        {describePlaces(event)}
      </AppText>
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
