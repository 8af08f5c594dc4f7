import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Tag } from '@/components/common/Tag';
import { AuthorRow } from '@/components/community/AuthorRow';
import { PostPhoto } from '@/components/community/PostPhoto';
import { useModerationDecision, type ModerationKind } from '@/hooks/community/useModeration';
import { ABUSE_REASON_LABELS } from '@/lib/feedLabels';
import type { ReportedContent } from '@/services/api/moderation';
import { spacing } from '@/theme';

interface ModerationCardProps {
  kind: ModerationKind;
  content: ReportedContent;
}

export function ModerationCard({ kind, content }: ModerationCardProps): ReactElement {
  const { mutate, isPending, variables } = useModerationDecision(kind, content.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const pendingDecision = isPending ? variables : null;
  const authorName = content.author.displayName;
  return (
    <View role="article">
      <Card>
        <AuthorRow content={content} />
        <AppText selectable>{content.body}</AppText>
        {'photoKey' in content && content.photoKey !== null && (
          <PostPhoto photoKey={content.photoKey} authorName={authorName} />
        )}
        <View style={styles.row}>
          {content.reports.map(({ reason, count }) => (
            <Tag
              key={reason}
              label={`${ABUSE_REASON_LABELS[reason]} · ${count}`}
              tone="warning"
              icon={FlagIcon}
            />
          ))}
        </View>
        <View style={styles.row}>
          <Button
            label="Remove"
            variant="dangerText"
            isBusy={pendingDecision === 'remove'}
            isDisabled={pendingDecision === 'restore'}
            onPress={() => setIsConfirming(true)}
            style={styles.action}
          />
          <Button
            label={kind === 'post' ? 'Restore' : 'Keep'}
            variant="secondary"
            isCompact
            isBusy={pendingDecision === 'restore'}
            isDisabled={pendingDecision === 'remove'}
            onPress={() => mutate('restore')}
            style={styles.action}
          />
        </View>
      </Card>
      {isConfirming && (
        <ConfirmDialog
          title={`Remove this ${kind}?`}
          message={`The ${kind} by ${authorName} will be deleted for everyone. You can’t undo this.`}
          confirmLabel={`Remove ${kind}`}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            mutate('remove');
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  action: { flexGrow: 1 },
});
