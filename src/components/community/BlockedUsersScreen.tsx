import type { ReactElement } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useBlockedUsers, useUnblockUser } from '@/hooks/community/useBlockedUsers';
import type { AuthorResponse } from '@/services/api/generated';

function BlockedUserRow({ user }: { user: AuthorResponse }): ReactElement {
  const { mutate, isPending, variables } = useUnblockUser();
  return (
    <ListGroup>
      <ListRow
        title={user.displayName}
        subtitle={user.community ?? undefined}
        leading={<Avatar name={user.displayName} />}
        trailing={
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${user.displayName}`}
            variant="secondary"
            isCompact
            isBusy={isPending && variables.id === user.id}
            onPress={() => mutate(user)}
          />
        }
      />
    </ListGroup>
  );
}

export function BlockedUsersScreen(): ReactElement {
  const query = useBlockedUsers();
  return (
    <Screen title="Blocked people" isScrollable={false}>
      <PagedList
        query={query}
        items={query.data ?? []}
        renderItem={(user) => <BlockedUserRow user={user} />}
        emptyState={
          <EmptyState
            illustration="seal"
            title="Nobody is blocked"
            message="To stop seeing someone, open the menu on one of their posts or comments."
          />
        }
      />
    </Screen>
  );
}
