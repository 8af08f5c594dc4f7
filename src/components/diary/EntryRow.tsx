import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { PhotoImage } from '@/components/common/PhotoImage';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { SyncBadge } from '@/components/common/SyncBadge';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import { useSyncState } from '@/hooks/useSyncState';
import { getLocalDateTime, type Entry } from '@/lib/entry';
import { describeRefusal, getEntrySummary, KIND_TONES } from '@/lib/entryLabels';
import type { SpeciesLabel } from '@/lib/species';
import { colors, radii, sizes, spacing, tones } from '@/theme';

const THUMBNAIL_SIZE = 68;

interface EntryRowProps {
  entry: Entry;
  species: SpeciesLabel;
  isHighlighted: boolean;
  onMatch: () => void;
}

/** Read from the text, because a `Date` would shift a time in the phone's daylight-saving gap. */
function formatLocalTime(entry: Entry): string {
  return getLocalDateTime(entry).slice(11, 16).replace(/^0/, '');
}

export function EntryRow({ entry, species, isHighlighted, onMatch }: EntryRowProps): ReactElement {
  const syncState = useSyncState(entry);
  const photo = entry.photos.find(({ fileName }) => fileName !== null);
  const refusal = entry.delivery?.refusal;
  return (
    <View style={[styles.card, isHighlighted && styles.highlighted]}>
      <Touchable
        testID="entry-row"
        onPress={() => router.navigate(`/entries/${entry.id}`)}
        style={styles.content}
      >
        {photo ? (
          <PhotoImage photo={photo} accessibilityLabel="Photo" style={styles.photo} />
        ) : (
          <SpeciesIllustration group={species.group} size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.texts}>
          <View style={styles.line}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
              {species.name}
            </AppText>
            <Caption style={styles.time}>{formatLocalTime(entry)}</Caption>
          </View>
          <Caption numberOfLines={2}>{getEntrySummary(entry)}</Caption>
          <View style={[styles.line, styles.tags]}>
            <Tag label={entry.kind} tone={KIND_TONES[entry.kind]} />
            <SyncBadge state={syncState} />
          </View>
          {refusal && (
            <AppText variant="captionStrong" color={tones.danger.foreground} style={styles.reason}>
              {describeRefusal(refusal)}
            </AppText>
          )}
        </View>
      </Touchable>
      {entry.speciesId === null && (
        <Touchable
          aria-label={`Match ${species.name} to a species`}
          onPress={onMatch}
          style={styles.match}
        >
          <MagnifyingGlassIcon size={16} color={tones.info.foreground} weight="bold" />
          <AppText variant="captionStrong" color={tones.info.foreground} style={styles.name}>
            Match to a species
          </AppText>
          <CaretRightIcon size={16} color={tones.info.foreground} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.borderFocused },
  content: { flexDirection: 'row', gap: spacing.sm, padding: spacing.xs },
  photo: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
  texts: { flex: 1, paddingRight: spacing.xxs },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: spacing.xs },
  name: { flex: 1 },
  time: { paddingTop: 2 },
  tags: { flexWrap: 'wrap', paddingTop: spacing.xxs },
  reason: { paddingTop: spacing.xs },
  match: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
