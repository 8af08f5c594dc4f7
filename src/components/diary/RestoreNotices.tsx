import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { Restore } from '@/hooks/diary/useRestore';
import { useAccount } from '@/hooks/useAccount';
import { formatNumber } from '@/lib/formatting';

interface ProgressCardProps {
  title: string;
  /** From 0 to 1. */
  progress: number;
  progressText: string;
}

function ProgressCard({ title, progress, progressText }: ProgressCardProps): ReactElement {
  return (
    <Card title={title} accessory={<Caption>{progressText}</Caption>}>
      <ProgressBar progress={progress} accessibilityLabel={title} />
    </Card>
  );
}

/** Silent while a new account waits for its first pull, since there may be nothing to restore. */
export function RestoreNotice({ restore }: { restore: Restore }): ReactElement | null {
  const { status, progress } = restore;
  if (status === 'finished' || (progress === null && status !== 'failed')) {
    return null;
  }
  if (status === 'running' && progress !== null) {
    const progressText = `${Math.floor(progress * 100)}%`;
    return (
      <ProgressCard title="Restoring your diary" progress={progress} progressText={progressText} />
    );
  }
  return (
    <Notice
      tone="neutral"
      icon={CloudSlashIcon}
      title="Earlier entries may be missing"
      message={
        status === 'offline'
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
    <ProgressCard
      title="Restoring photos"
      progress={finishedCount / totalCount}
      progressText={`${formatNumber(finishedCount)} of ${formatNumber(totalCount)}`}
    />
  );
}
