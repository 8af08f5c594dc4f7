import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SkeletonList } from '@/components/common/SkeletonList';
import { MatchSpeciesFlow } from '@/components/diary/MatchSpeciesFlow';
import { useDiaryIndex } from '@/hooks/diary/useDiaryIndex';
import { useRestore } from '@/hooks/diary/useRestore';
import { useSpeciesById } from '@/hooks/useSpecies';
import type { DiaryIndex, SpeciesTotal } from '@/lib/diaryIndex';
import { getSpeciesLabel } from '@/lib/species';
import { colors, speciesGroupColors } from '@/theme';

import { InsightCards } from './InsightCards';
import { InsightHero } from './InsightHero';

/** The scroll offset at which the hero's title has left the screen. */
const TITLE_SCROLL_OFFSET = 48;

function MissingSpecies(): ReactElement {
  const isRestoring = useRestore().status === 'running';
  return (
    <Screen title="Species">
      {isRestoring ? (
        <SkeletonList />
      ) : (
        <EmptyState
          illustration="cephalopod"
          title="Nothing logged for this species"
          message="Its trend appears here once it has entries in your diary."
          action={{ label: 'Open diary', onPress: () => router.dismissTo('/diary') }}
        />
      )}
    </Screen>
  );
}

interface SpeciesInsightProps {
  index: DiaryIndex;
  total: SpeciesTotal;
  onMatch: () => void;
}

function SpeciesInsight({ index, total, onMatch }: SpeciesInsightProps): ReactElement {
  const species = getSpeciesLabel(total.entries[0].entry, useSpeciesById());
  const [isScrolled, setIsScrolled] = useState(false);
  const { speciesKey } = total;
  return (
    <View style={styles.screen}>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      >
        <InsightHero species={species} />
        <InsightCards index={index} total={total} group={species.group} onMatch={onMatch} />
      </ScrollView>
      {isScrolled && (
        <View style={[styles.bar, { backgroundColor: speciesGroupColors[species.group] }]}>
          <ScreenHeader title={species.name} />
        </View>
      )}
      <ScreenFooter>
        <Button
          label="Log again"
          icon={PlusIcon}
          onPress={() => router.navigate({ pathname: '/entries/new', params: { speciesKey } })}
        />
      </ScreenFooter>
    </View>
  );
}

export function InsightScreen({ speciesKey }: { speciesKey: string }): ReactElement {
  const index = useDiaryIndex();
  const total = index.totalsBySpeciesKey.get(speciesKey);
  const [totalToMatch, setTotalToMatch] = useState<SpeciesTotal | null>(null);
  return (
    <>
      {total ? (
        <SpeciesInsight index={index} total={total} onMatch={() => setTotalToMatch(total)} />
      ) : (
        <MissingSpecies />
      )}
      <MatchSpeciesFlow
        total={totalToMatch}
        onMatched={(_, key) => router.setParams({ key })}
        onClose={() => setTotalToMatch(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { position: 'absolute', top: 0, right: 0, left: 0 },
});
