import { useCallback, useState, type ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { SkeletonList } from '@/components/common/SkeletonList';
import { useZoneQuery } from '@/hooks/zones/useZoneQuery';
import type { ZoneLookup } from '@/services/zones/zoneLookup';

import { ReportForm } from './ReportForm';
import { ReportOutcome } from './ReportOutcome';

export function NewReportScreen({ zoneId }: { zoneId?: string }): ReactElement {
  const [queuedReportId, setQueuedReportId] = useState<string | null>(null);
  const loadShape = useCallback(
    async (lookup: ZoneLookup) => (zoneId ? ((await lookup.loadShape(zoneId)) ?? null) : null),
    [zoneId],
  );
  const shape = useZoneQuery(loadShape);

  if (queuedReportId !== null) {
    return <ReportOutcome reportId={queuedReportId} />;
  }
  if (zoneId && shape === undefined) {
    return (
      <Screen title="Report" backKind="close" background="surface">
        <SkeletonList />
      </Screen>
    );
  }
  return <ReportForm shape={shape ?? null} onQueued={setQueuedReportId} />;
}
