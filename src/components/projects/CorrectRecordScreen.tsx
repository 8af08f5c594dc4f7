import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { useProjectRecord } from '@/hooks/projects/useProjectRecords';
import { canCorrectRecord } from '@/lib/project';
import { convertToRecordDraft } from '@/lib/projectForm';

import { RecordFormScreen } from './RecordFormScreen';
import { UnavailableState } from './UnavailableState';

const TITLE = 'Correct record';

export function CorrectRecordScreen({ recordId }: { recordId: string }): ReactElement {
  // Read once, because saving changes the record's state before the form has closed.
  const [record] = useState(useProjectRecord(recordId));
  return record && canCorrectRecord(record) ? (
    <RecordFormScreen
      title={TITLE}
      draftName={`projectRecord/${recordId}`}
      initialDraft={convertToRecordDraft(record)}
    />
  ) : (
    <Screen title={TITLE} backKind="close">
      <UnavailableState subject="record" />
    </Screen>
  );
}
