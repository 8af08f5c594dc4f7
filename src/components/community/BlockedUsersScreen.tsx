import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useBlockedUsers, useUnblockUser } from '@/hooks/community/useBlockedUsers';
import type { AuthorResponse } from '@/services/api/generated';
import { spacing } from '@/theme';

function BlockedUserRow({ user }: { user: AuthorResponse }): ReactElement {
  const { mutate, isPending, variables } = useUnblockUser();
  return (
    <Card style={styles.card}>
      <View style={styles.person}>
        <Avatar name={user.displayName} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{user.displayName}</AppText>
          {user.community !== null && <Caption>{user.community}</Caption>}
        </View>
      </View>
      <Button
        label="Unblock"
        accessibilityLabel={`Unblock ${user.displayName}`}
        variant="secondary"
        isCompact
        isBusy={isPending && variables.id === user.id}
        onPress={() => mutate(user)}
      />
    </Card>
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

const styles = StyleSheet.create({
  // The button wraps below a name that needs the whole row.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  person: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1 },
});
