import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { Restore } from '@/hooks/diary/useRestore';
import { useAccount } from '@/hooks/useAccount';
import { formatCount, formatNumber } from '@/lib/formatting';
import { colors } from '@/theme';

interface RestoreNoticeProps {
  restore: Restore;
  entryCount: number;
}

export function RestoreNotice({ restore, entryCount }: RestoreNoticeProps): ReactElement | null {
  if (restore.status === 'finished') {
    return null;
  }
  if (restore.status === 'running') {
    return (
      <Notice
        tone="info"
        icon={CloudArrowDownIcon}
        title="Restoring your diary"
        message={
          entryCount > 0
            ? `${formatCount(entryCount, 'entry', 'entries')} so far`
            : 'Looking for your earlier entries'
        }
      />
    );
  }
  return (
    <Notice
      tone="neutral"
      icon={CloudSlashIcon}
      title="Earlier entries may be missing"
      message={
        restore.status === 'offline'
          ? 'Restoring carries on when you have signal.'
          : 'Restoring stopped, and will try again soon.'
      }
      action={{ label: 'Try now', onPress: restore.retry }}
    />
  );
}

export function PhotoRestoreCard(): ReactElement | null {
  const progress = useStore(useAccount().diary.photoProgress);
  if (!progress) {
    return null;
  }
  const { finishedCount, totalCount } = progress;
  return (
    <Card
      title="Restoring photos"
      accessory={
        <AppText variant="caption" color={colors.textSecondary}>
          {`${formatNumber(finishedCount)} of ${formatNumber(totalCount)}`}
        </AppText>
      }
    >
      <ProgressBar progress={finishedCount / totalCount} accessibilityLabel="Photos restored" />
    </Card>
  );
}
