import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { SkeletonList } from '@/components/common/SkeletonList';
import { usePost } from '@/hooks/community/usePost';
import { hasErrorCode } from '@/lib/errors';

import { PostThread } from './PostThread';

export function PostScreen({ postId }: { postId: string }): ReactElement {
  const { data: post, error, refetch } = usePost(postId);
  if (hasErrorCode(error, 'not_found')) {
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
  if (post) {
    return <PostThread post={post} onRefresh={refetch} />;
  }
  return (
    <Screen title="Post">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}
    </Screen>
  );
}
