import { format } from 'date-fns';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { LocationCaption } from '@/components/common/LocationCaption';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import { EVENT_KIND_LABELS } from '@/lib/event';
import { formatTime } from '@/lib/formatting';
import type { EventResponse } from '@/services/api/generated';
import { radii, spacing, tones } from '@/theme';

import { EVENT_KIND_TONES } from './eventAppearance';
import { EventPlaces } from './EventPlaces';

interface EventCardProps {
  event: EventResponse;
  onPress: () => void;
  /** Shown beside the places, unless the event is cancelled. */
  accessory: ReactNode;
}

export function EventCard({ event, onPress, accessory }: EventCardProps): ReactElement {
  const startsAt = new Date(event.startsAt);
  const { foreground, background } =
    tones[event.cancelled ? 'neutral' : EVENT_KIND_TONES[event.kind]];
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <View style={[styles.date, { backgroundColor: background }]}>
          <AppText variant="tag" color={foreground} maxFontSizeMultiplier={1.5}>
            {format(startsAt, 'MMM').toUpperCase()}
          </AppText>
          <AppText variant="heading" color={foreground}>
            {startsAt.getDate()}
          </AppText>
        </View>
        <View style={styles.texts}>
          <Caption>
            {`${EVENT_KIND_LABELS[event.kind]} · ${format(startsAt, 'EEE')} ${formatTime(startsAt)}`}
          </Caption>
          <AppText variant="cardTitle" numberOfLines={3}>
            {event.title}
          </AppText>
          <LocationCaption text={event.place} numberOfLines={2} />
        </View>
      </Touchable>
      {event.cancelled ? (
        <Tag label="Cancelled" tone="danger" icon={XCircleIcon} />
      ) : (
        <View style={styles.footer}>
          <EventPlaces event={event} />
          {accessory}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  date: {
    minWidth: 60,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.thumbnail,
  },
  texts: { flex: 1, gap: 2 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
