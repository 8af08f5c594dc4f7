import { router } from 'expo-router';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { LockSimpleOpenIcon } from 'phosphor-react-native/src/icons/LockSimpleOpen';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ProjectSummary } from '@/components/projects/ProjectSummary';
import { useAdminProject, useSetProjectActive } from '@/hooks/projects/useAdminProjects';
import { useServices } from '@/hooks/useServices';
import { formatCount, formatNumber } from '@/lib/formatting';
import type { AdminProject } from '@/services/api/generated';

import { ExportRecordsButton } from './ExportRecordsButton';

const CLOSE_ACTION = {
  verb: 'Close',
  icon: LockSimpleIcon,
  message:
    'It takes no more records, and any that haven’t synced stay on members’ phones. You can still export, and reopen it later.',
  successMessage: 'Project closed',
};
const REOPEN_ACTION = {
  verb: 'Reopen',
  icon: LockSimpleOpenIcon,
  message: 'Members can add records again, and resend any that were refused.',
  successMessage: 'Project reopened',
};

function ProjectStatusAction({ project }: { project: AdminProject }): ReactElement {
  const { toasts } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const setActive = useSetProjectActive(project.id);
  const { verb, icon, message, successMessage } = project.active ? CLOSE_ACTION : REOPEN_ACTION;

  function closeDialog(): void {
    setIsConfirming(false);
    setActive.reset();
  }

  function changeStatus(): void {
    setActive.mutate(!project.active, {
      onSuccess: () => {
        closeDialog();
        toasts.showSuccess(successMessage);
      },
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={`${verb} project`}
          icon={icon}
          tone={project.active ? 'danger' : 'success'}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title={`${verb} this project?`}
          message={message}
          confirmLabel={`${verb} it`}
          isDestructive={project.active}
          isBusy={setActive.isPending}
          onConfirm={changeStatus}
          onCancel={closeDialog}
        >
          <ErrorNotice error={setActive.error} />
        </ConfirmDialog>
      )}
    </>
  );
}

function ProjectOverview({ project }: { project: AdminProject }): ReactElement {
  const { id, recordCount, memberCount } = project;
  return (
    <>
      <ProjectSummary
        project={project}
        totals={[
          { count: recordCount, noun: 'record' },
          { count: memberCount, noun: 'member' },
        ]}
      />
      {!project.active && (
        <Notice tone="neutral" icon={LockSimpleIcon} title="Closed: it takes no new records" />
      )}
      <ListGroup>
        <ListRow
          title="Records"
          icon={ClipboardTextIcon}
          tone="info"
          value={formatNumber(recordCount)}
          onPress={() => router.navigate(`/admin/projects/${id}/records`)}
        />
        <ListRow
          title="Members"
          icon={UsersIcon}
          tone="success"
          value={formatNumber(memberCount)}
          onPress={() => router.navigate(`/admin/projects/${id}/members`)}
        />
        <ListRow
          title="Edit project and form"
          icon={PencilSimpleIcon}
          tone="seasonal"
          value={formatCount(project.fields.length, 'field')}
          onPress={() => router.navigate(`/admin/projects/${id}/edit`)}
        />
      </ListGroup>
      <ProjectStatusAction project={project} />
    </>
  );
}

function renderFooter({ id, active, recordCount }: AdminProject): ReactElement | null {
  if (recordCount > 0) {
    return <ExportRecordsButton projectId={id} />;
  }
  return active ? (
    <Button
      label="Add members"
      icon={UserPlusIcon}
      onPress={() => router.navigate(`/admin/projects/${id}/members`)}
    />
  ) : null;
}

export function AdminProjectScreen({ projectId }: { projectId: string }): ReactElement {
  const query = useAdminProject(projectId);
  return (
    <Screen
      title="Manage project"
      hasBackdrop
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryContent query={query}>
        {(project) => <ProjectOverview project={project} />}
      </QueryContent>
    </Screen>
  );
}
