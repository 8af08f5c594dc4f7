import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useAttendees } from '@/hooks/events/useAdminEvents';
import { useEvent } from '@/hooks/events/useEvent';
import { formatNumber, pluralizeNoun } from '@/lib/formatting';
import { colors, sizes, spacing } from '@/theme';

export function AttendeesScreen({ eventId }: { eventId: string }): ReactElement {
  const query = useAttendees(eventId);
  const { data: event } = useEvent(eventId);
  // The server gives names only, in the order of the RSVPs.
  const attendees = (query.data ?? []).map((attendee, index) => ({
    ...attendee,
    id: String(index + 1),
  }));
  return (
    <Screen title="Who’s coming" hasBackdrop isScrollable={false}>
      <PagedList
        query={query}
        items={attendees}
        header={
          attendees.length > 0 && (
            <View style={styles.summary}>
              <AppText variant="count" color={colors.primary}>
                {formatNumber(attendees.length)}
              </AppText>
              <AppText color={colors.textSecondary}>
                {`${pluralizeNoun(attendees.length, 'RSVP')} for ${event?.title ?? 'this event'}`}
              </AppText>
            </View>
          )
        }
        renderItem={({ id, displayName }) => (
          <ListGroup>
            <ListRow title={displayName} value={`#${id}`} leading={<Avatar name={displayName} />} />
          </ListGroup>
        )}
        emptyState={
          <EmptyState
            illustration="seal"
            title="No RSVPs yet"
            message="People show here as soon as they say they’re going."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
