import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';

import { FigureCard } from '@/components/admin/FigureCard';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { TotalsHeader } from '@/components/common/TotalsHeader';
import { useExportArchive, useScienceSummary } from '@/hooks/science/useScience';
import { pluralizeNoun } from '@/lib/formatting';
import type { ScienceSummary } from '@/services/api/generated';

import { ArchiveContents } from './ArchiveContents';

function ArchiveSummary({ summary }: { summary: ScienceSummary }): ReactElement {
  const { occurrenceCount, speciesCount, contributorCount, freeTextEntryCount } = summary;
  return (
    <>
      <TotalsHeader
        illustration="whale"
        title="Darwin Core Archive"
        subtitle="The file that OBIS and GBIF take. It shows nobody’s diary."
      />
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
      hasBackdrop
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
