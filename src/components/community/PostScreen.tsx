import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { usePost } from '@/hooks/community/usePost';
import { hasErrorCode } from '@/lib/errors';

import { PostThread } from './PostThread';

export function PostScreen({ postId }: { postId: string }): ReactElement {
  const query = usePost(postId);
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title="Post">
        <EmptyState
          illustration="jellyfish"
          title="This post is gone"
          message="It was deleted, or it’s hidden while an admin reviews it."
          action={{ label: 'Back to Community', onPress: () => router.dismissTo('/community') }}
        />
      </Screen>
    );
  }
  if (query.data) {
    return <PostThread post={query.data} onRefresh={query.refetch} />;
  }
  return (
    <Screen title="Post">
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
