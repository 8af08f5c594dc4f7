import { useState, type ReactElement } from 'react';

import { ReportForm } from './ReportForm';
import { ReportOutcome } from './ReportOutcome';

export function NewReportScreen({ zoneId }: { zoneId?: string }): ReactElement {
  const [queuedReportId, setQueuedReportId] = useState<string | null>(null);
  return queuedReportId === null ? (
    <ReportForm zoneId={zoneId} onQueued={setQueuedReportId} />
  ) : (
    <ReportOutcome reportId={queuedReportId} />
  );
}
