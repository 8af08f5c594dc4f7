import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { useExportRecords } from '@/hooks/projects/useAdminRecords';

export function ExportRecordsButton({ projectId }: { projectId: string }): ReactElement {
  const exportRecords = useExportRecords(projectId);
  return (
    <>
      <ErrorNotice error={exportRecords.error} />
      <Button
        label="Export as CSV"
        icon={ExportIcon}
        isBusy={exportRecords.isPending}
        onPress={() => exportRecords.mutate()}
      />
    </>
  );
}
