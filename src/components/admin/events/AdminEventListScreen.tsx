import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Tag } from '@/components/common/Tag';
import { EventCard } from '@/components/events/EventCard';
import { useAdminEvents } from '@/hooks/events/useAdminEvents';
import { groupEventsByStart } from '@/lib/event';
import { formatCount } from '@/lib/formatting';
import { sizes, spacing } from '@/theme';

const GROUP_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Archive' },
] as const;

const EMPTY_TEXTS = {
  upcoming: {
    title: 'No events coming up',
    message: 'Publish a beach clean, a workshop or a survey dive.',
  },
  past: { title: 'Nothing here yet', message: 'Past and cancelled events are kept here.' },
};

export function AdminEventListScreen(): ReactElement {
  const [group, setGroup] = useState<keyof typeof EMPTY_TEXTS>('upcoming');
  const query = useAdminEvents();
  return (
    <Screen
      title="Manage events"
      hasBackdrop
      isScrollable={false}
      footer={
        <Button
          label="New event"
          icon={PlusIcon}
          onPress={() => router.navigate('/admin/events/new')}
        />
      }
    >
      <View style={styles.groups}>
        <SegmentedControl
          accessibilityLabel="Events to show"
          options={GROUP_OPTIONS}
          value={group}
          onChange={setGroup}
        />
      </View>
      <PagedList
        key={group}
        query={query}
        items={groupEventsByStart(query.data ?? [], new Date())[group]}
        offlineMessage="These are the events you last loaded."
        paddingBottom={spacing.xxs}
        emptyState={<EmptyState illustration="turtle" {...EMPTY_TEXTS[group]} />}
        renderItem={(event) => (
          <EventCard
            event={event}
            onPress={() => router.navigate(`/admin/events/${event.id}`)}
            accessory={
              <View>
                <Tag
                  label={formatCount(event.rsvpCount, 'RSVP')}
                  tone="info"
                  icon={UsersThreeIcon}
                />
              </View>
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
