import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { IconButton } from '@/components/common/IconButton';
import { ListGroup } from '@/components/common/ListGroup';
import { ListHeader } from '@/components/common/ListHeader';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useProjectMembers, useRemoveProjectMember } from '@/hooks/projects/useProjectMembers';
import { useServices } from '@/hooks/useServices';
import type { ProjectMemberResponse } from '@/services/api/generated';
import { tones } from '@/theme';

import { AddMemberForm } from './AddMemberForm';
import { ProjectTotal } from './ProjectTotal';

interface RemoveMemberDialogProps {
  projectId: string;
  member: ProjectMemberResponse;
  onClose: () => void;
}

function RemoveMemberDialog({ projectId, member, onClose }: RemoveMemberDialogProps): ReactElement {
  const { toasts } = useServices();
  const removeMember = useRemoveProjectMember(projectId);

  function confirmRemoval(): void {
    removeMember.mutate(member.id, {
      onSuccess: () => {
        onClose();
        toasts.showSuccess('Member removed');
      },
    });
  }

  return (
    <ConfirmDialog
      title="Remove this member?"
      message={`${member.email} can’t add records any more. Those already sent stay in the project.`}
      confirmLabel="Remove"
      isDestructive
      isBusy={removeMember.isPending}
      onConfirm={confirmRemoval}
      onCancel={onClose}
    >
      <ErrorNotice error={removeMember.error} />
    </ConfirmDialog>
  );
}

export function ProjectMembersScreen({ projectId }: { projectId: string }): ReactElement {
  const query = useProjectMembers(projectId);
  const members = query.data ?? [];
  const [memberToRemove, setMemberToRemove] = useState<ProjectMemberResponse | null>(null);

  function renderMember(member: ProjectMemberResponse): ReactElement {
    // On one line, a narrow phone would break the address in mid-word.
    const domainIndex = member.email.lastIndexOf('@');
    return (
      <ListGroup>
        <ListRow
          title={member.email.slice(0, domainIndex)}
          subtitle={member.email.slice(domainIndex)}
          leading={<Avatar name={member.email} />}
          trailing={
            <IconButton
              icon={UserMinusIcon}
              label={`Remove ${member.email}`}
              variant="plain"
              color={tones.danger.foreground}
              onPress={() => setMemberToRemove(member)}
            />
          }
        />
      </ListGroup>
    );
  }

  return (
    <Screen title="Members" hasBackdrop isScrollable={false}>
      <PagedList
        query={query}
        items={members}
        renderItem={renderMember}
        header={
          <ListHeader>
            <ProjectTotal projectId={projectId} noun="member" />
            <AddMemberForm projectId={projectId} />
          </ListHeader>
        }
        emptyState={
          <EmptyState
            illustration="seal"
            title="No members yet"
            message="Only members see this project and its form."
          />
        }
      />
      {memberToRemove && (
        <RemoveMemberDialog
          projectId={projectId}
          member={memberToRemove}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </Screen>
  );
}
