import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { useLike } from '@/hooks/community/useLike';
import { formatCount, formatNumber } from '@/lib/formatting';
import type { PostResponse } from '@/services/api/generated';
import { colors, sizes, spacing } from '@/theme';

import { AuthorRow } from './AuthorRow';
import { PostPhoto } from './PostPhoto';

interface PostCardProps {
  post: PostResponse;
  onMenuPress: () => void;
  onCommentsPress: () => void;
  /** Makes the text a button. */
  onPress?: () => void;
}

export function PostCard({
  post,
  onMenuPress,
  onCommentsPress,
  onPress,
}: PostCardProps): ReactElement {
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const authorName = post.author.displayName;
  return (
    <View role="article">
      <Card style={styles.card}>
        <AuthorRow
          content={post}
          menu={{ label: `Options for the post by ${authorName}`, onPress: onMenuPress }}
        />
        {onPress ? (
          <Touchable onPress={() => onPress()}>
            <AppText>{post.body}</AppText>
          </Touchable>
        ) : (
          <AppText selectable>{post.body}</AppText>
        )}
        {post.photoKey !== null && (
          <PostPhoto key={post.id} photoKey={post.photoKey} authorName={authorName} />
        )}
        <View style={styles.actions}>
          <Touchable
            aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
            onPress={toggleLike}
            style={styles.action}
          >
            <HeartIcon
              size={22}
              color={isLiked ? colors.like : colors.textSecondary}
              weight={isLiked ? 'fill' : 'regular'}
            />
            <AppText color={colors.textSecondary}>{formatNumber(likeCount)}</AppText>
          </Touchable>
          <Touchable
            aria-label={`Comment, ${formatCount(post.commentCount, 'comment')}`}
            onPress={() => onCommentsPress()}
            style={styles.action}
          >
            <ChatCircleIcon size={22} color={colors.textSecondary} />
            <AppText color={colors.textSecondary}>{formatNumber(post.commentCount)}</AppText>
          </Touchable>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xxs },
  actions: { flexDirection: 'row', gap: spacing.xs, marginTop: -spacing.xxs },
  action: {
    minWidth: 60,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
