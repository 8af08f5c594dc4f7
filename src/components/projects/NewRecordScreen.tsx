import { useState, type ReactElement } from 'react';

import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useProjectsQuery } from '@/hooks/projects/useProjectsQuery';
import { useAdapters } from '@/hooks/useServices';
import { createRecordDraft, type RecordDraft } from '@/lib/projectForm';

import { RecordFormScreen } from './RecordFormScreen';
import { UnavailableState } from './UnavailableState';

const TITLE = 'New record';

export function NewRecordScreen({ projectId }: { projectId: string }): ReactElement {
  const { system } = useAdapters();
  const query = useProjectsQuery();
  const project = query.data?.find(({ id }) => id === projectId);
  // Set once, so that a refresh that changes or removes the project leaves the open form alone.
  const [draft, setDraft] = useState<RecordDraft | null>(null);
  if (!draft && project?.active) {
    setDraft(createRecordDraft(system.createId(), project, new Date()));
  }

  if (draft) {
    return (
      <RecordFormScreen title={TITLE} draftName={`project/${projectId}`} initialDraft={draft} />
    );
  }
  return (
    <Screen title={TITLE} backKind="close">
      <QueryContent query={query}>
        {() => <UnavailableState subject={project ? 'closedProject' : 'project'} />}
      </QueryContent>
    </Screen>
  );
}
