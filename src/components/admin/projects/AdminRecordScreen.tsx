import type { ReactElement } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { RecordDetails } from '@/components/projects/RecordDetails';
import { UnavailableState } from '@/components/projects/UnavailableState';
import { useAdminRecords, type AdminRecord } from '@/hooks/projects/useAdminRecords';

interface AdminRecordScreenProps {
  projectId: string;
  recordId: string;
}

/** Reads the record from the pages that the list has loaded, since records never change. */
export function AdminRecordScreen({ projectId, recordId }: AdminRecordScreenProps): ReactElement {
  const query = useAdminRecords(projectId, { refetchOnMount: false });

  function renderRecord(records: AdminRecord[]): ReactElement {
    const record = records.find(({ id }) => id === recordId);
    if (!record) {
      return <UnavailableState subject="record" />;
    }
    const authorName = record.authorName || 'Member';
    return (
      <RecordDetails record={record}>
        <ListRow
          title={authorName}
          subtitle={record.authorEmail}
          leading={<Avatar name={authorName} size={36} />}
        />
      </RecordDetails>
    );
  }

  return (
    <Screen title="Record" hasBackdrop>
      <QueryContent query={query}>{renderRecord}</QueryContent>
    </Screen>
  );
}
