import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useComments } from '@/hooks/community/useComments';
import type { Content } from '@/hooks/community/useContentActions';
import { useLiveUpdates } from '@/hooks/community/useLiveUpdates';
import { navigateBack } from '@/hooks/navigateBack';
import type { CommentResponse, PostResponse } from '@/services/api/generated';
import { colors, sizes, spacing } from '@/theme';

import { AuthorRow } from './AuthorRow';
import { CommentInput } from './CommentInput';
import { ContentMenu } from './ContentMenu';
import { PostCard } from './PostCard';

interface PostThreadProps {
  post: PostResponse;
  onRefresh: () => void;
}

export function PostThread({ post, onRefresh }: PostThreadProps): ReactElement {
  const comments = useComments(post.id);
  const [menuContent, setMenuContent] = useState<Content | null>(null);
  const listRef = useRef<FlashListRef<CommentResponse>>(null);
  const inputRef = useRef<TextInput>(null);
  useLiveUpdates();

  function leaveIfPostRemoved(action: 'delete' | 'block'): void {
    const isPostRemoved =
      action === 'delete' ? menuContent?.id === post.id : menuContent?.author.id === post.author.id;
    if (isPostRemoved) {
      navigateBack();
    }
  }

  function scrollToNewestComment(): void {
    // The comment's row is laid out in the next frame.
    requestAnimationFrame(() => listRef.current?.scrollToEnd());
  }

  function renderComment(comment: CommentResponse): ReactElement {
    return (
      <Card style={styles.comment}>
        <AuthorRow
          content={comment}
          avatarSize={32}
          menu={{
            label: `Options for the comment by ${comment.author.displayName}`,
            onPress: () => setMenuContent(comment),
          }}
        />
        <AppText selectable style={styles.commentBody}>
          {comment.body}
        </AppText>
      </Card>
    );
  }

  return (
    <Screen
      title="Post"
      isScrollable={false}
      footer={<CommentInput ref={inputRef} postId={post.id} onSent={scrollToNewestComment} />}
    >
      <PagedList
        ref={listRef}
        query={comments}
        items={comments.data ?? []}
        renderItem={renderComment}
        onRefresh={onRefresh}
        paddingBottom={spacing.xxs}
        header={
          <View style={styles.header}>
            <PostCard
              post={post}
              onMenuPress={() => setMenuContent(post)}
              onCommentsPress={() => inputRef.current?.focus()}
            />
            <AppText role="heading" variant="cardTitle">
              Comments
            </AppText>
          </View>
        }
        emptyState={
          <AppText color={colors.textSecondary} style={styles.empty}>
            No comments yet. Be the first to reply.
          </AppText>
        }
      />
      {menuContent && (
        <ContentMenu
          content={menuContent}
          onDismiss={() => setMenuContent(null)}
          onRemoved={leaveIfPostRemoved}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs,
  },
  comment: { gap: spacing.xxs, paddingVertical: spacing.sm },
  commentBody: { paddingLeft: 32 + spacing.sm },
  empty: { paddingHorizontal: sizes.screenMargin },
});
