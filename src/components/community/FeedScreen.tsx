import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { FloatingButton } from '@/components/common/FloatingButton';
import { PagedList } from '@/components/common/PagedList';
import { TabHeader } from '@/components/common/TabHeader';
import { useFeed } from '@/hooks/community/useFeed';
import { useLiveUpdates } from '@/hooks/community/useLiveUpdates';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getCreationTime } from '@/lib/feed';
import type { PostResponse } from '@/services/api/generated';
import { sizes } from '@/theme';

import { ContentMenu } from './ContentMenu';
import { NewPostsPill } from './NewPostsPill';
import { PostCard } from './PostCard';

function openComposer(): void {
  router.navigate('/posts/new');
}

export function FeedScreen(): ReactElement {
  const { query, posts, hasNewPosts, dropOlderPages, showNewPosts } = useFeed();
  const isOnline = useIsOnline();
  const [menuPost, setMenuPost] = useState<PostResponse | null>(null);
  const listRef = useRef<FlashListRef<PostResponse>>(null);
  useScrollToTop(listRef);
  useLiveUpdates();

  // A newer post is inserted only when the reader asks for it or writes it. The list would keep
  // its position and hide that post above the screen, so a new `key` restarts it at the top.
  const [newestPostTime, setNewestPostTime] = useState(0);
  if (posts[0] && getCreationTime(posts[0]) > newestPostTime) {
    setNewestPostTime(getCreationTime(posts[0]));
  }

  function renderPost(post: PostResponse): ReactElement {
    const openPost = (): void => router.navigate(`/posts/${post.id}`);
    return (
      <PostCard
        post={post}
        onPress={openPost}
        onCommentsPress={openPost}
        onMenuPress={() => setMenuPost(post)}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <TabHeader title="Community" subtitle="News from your coast" illustration="dolphin" />
      <View style={styles.screen}>
        <PagedList
          key={newestPostTime}
          ref={listRef}
          query={query}
          items={posts}
          renderItem={renderPost}
          getItemType={(post) => (post.photoKey === null ? 'text' : 'photo')}
          offlineMessage="These are the posts you last loaded."
          keepsScrollPosition
          onRefresh={dropOlderPages}
          paddingBottom={posts.length > 0 ? sizes.floatingButtonClearance : 0}
          emptyState={
            <EmptyState
              illustration="whale"
              title="No posts yet"
              message="Share what you saw on the water, or ask your neighbours a question."
              action={{ label: 'Write a post', icon: PencilSimpleIcon, onPress: openComposer }}
            />
          }
        />
        {hasNewPosts && isOnline && (
          <NewPostsPill isBusy={query.isRefetching} onPress={showNewPosts} />
        )}
      </View>
      {posts.length > 0 && (
        <FloatingButton label="Post" icon={PencilSimpleIcon} onPress={openComposer} />
      )}
      {menuPost && <ContentMenu content={menuPost} onDismiss={() => setMenuPost(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
