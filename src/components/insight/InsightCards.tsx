import { router } from 'expo-router';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { useToday } from '@/hooks/diary/useToday';
import { useSpeciesInsight } from '@/hooks/insight/useSpeciesInsight';
import type { DiaryIndex, SpeciesTotal } from '@/lib/diaryIndex';
import { formatCount } from '@/lib/formatting';
import { describeLastLogged } from '@/lib/insightText';
import type { Species } from '@/lib/species';
import { sizes, spacing } from '@/theme';

import { CatchPerTripCard } from './CatchPerTripCard';
import { GoodPracticeCard } from './GoodPracticeCard';
import { LengthCard } from './LengthCard';
import { MonthlyCountCard } from './MonthlyCountCard';
import { TrendCard } from './TrendCard';

interface InsightCardsProps {
  index: DiaryIndex;
  total: SpeciesTotal;
  group: Species['group'];
  onMatch: () => void;
}

export function InsightCards({ index, total, group, onMatch }: InsightCardsProps): ReactElement {
  const today = useToday();
  const insight = useSpeciesInsight(index, total, today);
  const { speciesKey, entries } = total;
  const [latestEntry] = entries;
  return (
    <View style={styles.cards}>
      <TrendCard
        insight={insight}
        lastLoggedText={describeLastLogged(latestEntry.dayNumber, today)}
      />
      {latestEntry.entry.speciesId === null && (
        <Notice
          tone="info"
          icon={MagnifyingGlassIcon}
          title="This name is in your own words"
          message="Match it to a species to see its size limits."
          action={{ label: 'Match', onPress: onMatch }}
        />
      )}
      <MonthlyCountCard monthlyCounts={insight.monthlyCounts} trend={insight.trend} />
      {insight.kind !== 'sighting' && (
        <LengthCard lengths={insight.lengths} minimum={insight.minimum} />
      )}
      {insight.catchPerTrip && <CatchPerTripCard catchPerTrip={insight.catchPerTrip} />}
      <ListGroup>
        <ListRow
          icon={BookOpenIcon}
          title="See in diary"
          value={formatCount(entries.length, 'entry', 'entries')}
          onPress={() => router.dismissTo({ pathname: '/diary', params: { speciesKey } })}
        />
      </ListGroup>
      <GoodPracticeCard group={group} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
});
