import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { HeadingIllustration } from '@/components/common/HeadingIllustration';
import { ListRow } from '@/components/common/ListRow';
import { EVENT_KIND_LABELS } from '@/lib/event';
import { formatDayAndTime } from '@/lib/formatting';
import type { EventResponse } from '@/services/api/generated';
import { spacing, tones } from '@/theme';

import { EVENT_KIND_ILLUSTRATIONS, EVENT_KIND_TONES } from './eventAppearance';
import { EventPlaces } from './EventPlaces';

/** What, when, where and by whom. */
export function EventOverview({ event }: { event: EventResponse }): ReactElement {
  const { foreground, background } = tones[EVENT_KIND_TONES[event.kind]];
  return (
    <>
      <Card style={[styles.banner, { backgroundColor: background }]}>
        <View style={styles.texts}>
          <AppText variant="captionStrong" color={foreground}>
            {EVENT_KIND_LABELS[event.kind]}
          </AppText>
          <AppText role="heading" variant="heading">
            {event.title}
          </AppText>
        </View>
        <HeadingIllustration name={EVENT_KIND_ILLUSTRATIONS[event.kind]} size={84} />
      </Card>
      <Card style={styles.facts}>
        <ListRow icon={CalendarDotsIcon} title={formatDayAndTime(new Date(event.startsAt))} />
        <ListRow icon={MapPinIcon} title={event.place} />
        <ListRow icon={BuildingsIcon} title={event.organisationName} subtitle="Organiser" />
        {!event.cancelled && (
          <View style={styles.places}>
            <EventPlaces event={event} />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
  facts: { gap: 0, paddingVertical: spacing.xs },
  places: { paddingVertical: spacing.xs },
});
