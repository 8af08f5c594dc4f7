import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureCard } from '@/components/admin/FigureCard';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Illustration } from '@/components/common/Illustration';
import { Notice } from '@/components/common/Notice';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useExportArchive, useScienceSummary } from '@/hooks/science/useScience';
import { pluralizeNoun } from '@/lib/formatting';
import type { ScienceSummary } from '@/services/api/generated';
import { radii, spacing, speciesGroupColors } from '@/theme';

import { ArchiveContents } from './ArchiveContents';

function ArchiveSummary({ summary }: { summary: ScienceSummary }): ReactElement {
  const { occurrenceCount, speciesCount, contributorCount, freeTextEntryCount } = summary;
  return (
    <>
      <View style={styles.banner}>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            Darwin Core Archive
          </AppText>
          <AppText variant="caption">
            The file that OBIS and GBIF take. It shows nobody’s diary.
          </AppText>
        </View>
        <Illustration name="whale" size={96} />
      </View>
      <FigureCard
        figures={[
          { count: occurrenceCount, label: pluralizeNoun(occurrenceCount, 'record') },
          { count: speciesCount, label: 'species' },
          { count: contributorCount, label: pluralizeNoun(contributorCount, 'contributor') },
        ]}
      >
        {occurrenceCount === 0 && (
          <Notice
            tone="info"
            icon={InfoIcon}
            title="Nothing to export yet"
            message="Ask members to turn on science sharing under Profile, Privacy and sharing."
          />
        )}
      </FigureCard>
      <ArchiveContents freeTextEntryCount={freeTextEntryCount} />
    </>
  );
}

export function ScienceScreen(): ReactElement {
  const query = useScienceSummary();
  const archiveExport = useExportArchive();
  return (
    <Screen
      title="Data for science"
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      footer={
        query.data && (
          <>
            <ErrorNotice error={archiveExport.error ?? query.error} />
            <Button
              label="Export archive"
              icon={ExportIcon}
              isDisabled={query.data.occurrenceCount === 0}
              isBusy={archiveExport.isPending}
              onPress={archiveExport.mutate}
            />
          </>
        )
      }
    >
      <QueryContent query={query}>{(summary) => <ArchiveSummary summary={summary} />}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: speciesGroupColors.whale,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
