import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { LocationCaption } from '@/components/common/LocationCaption';
import { PhotoImage } from '@/components/common/PhotoImage';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { Touchable } from '@/components/common/Touchable';
import { formatCoordinates, type Coordinates } from '@/lib/coordinates';
import { formatShortDate, formatTime } from '@/lib/formatting';
import type { RecordAnswers } from '@/lib/project';
import { getProjectGroup, summarizeAnswers } from '@/lib/projectLabels';
import { colors, radii, spacing } from '@/theme';

const THUMBNAIL_SIZE = 64;

interface RecordCardProps {
  record: RecordAnswers & Coordinates & { recordedAt: string };
  projectName: string;
  /** Shown opposite the position. */
  status: ReactNode;
  /** Shown across the bottom of the card. */
  notice?: ReactNode;
  onPress: () => void;
}

export function RecordCard({
  record,
  projectName,
  status,
  notice,
  onPress,
}: RecordCardProps): ReactElement {
  const [photo] = record.photos;
  const recordedAt = new Date(record.recordedAt);
  return (
    <Touchable onPress={() => onPress()}>
      <Card style={styles.card}>
        <View style={styles.row}>
          {photo ? (
            <PhotoImage photo={photo} accessibilityLabel="Photo" style={styles.thumbnail} />
          ) : (
            <SpeciesIllustration group={getProjectGroup(projectName)} size={THUMBNAIL_SIZE} />
          )}
          <View style={styles.texts}>
            <View style={styles.row}>
              <AppText variant="cardTitle" style={styles.date}>
                {formatShortDate(recordedAt)}
              </AppText>
              <Caption>{formatTime(recordedAt)}</Caption>
            </View>
            <AppText variant="caption" numberOfLines={2}>
              {summarizeAnswers(record)}
            </AppText>
          </View>
        </View>
        <View style={styles.footer}>
          <LocationCaption text={formatCoordinates(record)} />
          {status}
        </View>
        {notice}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
  texts: { flex: 1, gap: spacing.xxs },
  date: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
