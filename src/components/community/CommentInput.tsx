import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { DiscardDialog } from '@/components/common/DiscardDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { inputFrameStyles } from '@/components/common/inputFrameStyles';
import { Touchable } from '@/components/common/Touchable';
import { useCommentComposer } from '@/hooks/community/useComments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { getBodyLength, MAX_BODY_LENGTH } from '@/lib/feedPostForm';
import { colors, radii, sizes, spacing, tones, typography } from '@/theme';

import { CharacterCounter } from './CharacterCounter';

const COUNTER_THRESHOLD = MAX_BODY_LENGTH * 0.8;

interface CommentInputProps {
  ref: Ref<TextInput>;
  postId: string;
  onSent: () => void;
}

export function CommentInput({ ref, postId, onSent }: CommentInputProps): ReactElement {
  const { text, setText, isSending, error, submitComment } = useCommentComposer(postId, onSent);
  const length = getBodyLength(text);
  const isValid = length > 0 && length <= MAX_BODY_LENGTH;
  const guard = useDiscardGuard(length > 0);
  const iconColor = isValid ? colors.onPrimary : colors.textSecondary;
  return (
    <>
      <ErrorNotice error={error} />
      {length >= COUNTER_THRESHOLD && <CharacterCounter length={length} />}
      <View style={styles.row}>
        <TextInput
          ref={ref}
          aria-label="Your comment"
          placeholder="Add a comment"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primaryMuted}
          maxFontSizeMultiplier={2}
          multiline
          value={text}
          onChangeText={setText}
          style={[inputFrameStyles.frame, styles.input]}
        />
        <Touchable
          aria-label="Send comment"
          aria-busy={isSending}
          disabled={!isValid || isSending}
          onPress={submitComment}
          style={[styles.send, isValid && styles.enabled]}
        >
          {isSending ? (
            <ActivityIndicator aria-label="Sending" size={18} color={iconColor} />
          ) : (
            <PaperPlaneRightIcon size={22} color={iconColor} weight="fill" />
          )}
        </Touchable>
      </View>
      <DiscardDialog guard={guard} title="Discard your comment?" />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.input,
    maxHeight: 120,
    paddingHorizontal: 14,
    paddingTop: 13,
    paddingBottom: 13,
    color: colors.text,
    outlineColor: colors.borderFocused,
  },
  send: {
    width: sizes.input,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.neutral.background,
  },
  enabled: { backgroundColor: colors.primary },
});
