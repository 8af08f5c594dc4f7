import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { SkeletonList } from '@/components/common/SkeletonList';
import type { DiaryView } from '@/hooks/diary/useDiaryView';
import type { Restore } from '@/hooks/diary/useRestore';
import { sizes, spacing } from '@/theme';

import { RestoreNotice } from './RestoreNotices';

interface EmptyDiaryProps {
  restore: Restore;
  onLog: () => void;
}

/** Only a finished restore shows that the diary is really empty. */
export function EmptyDiary({ restore, onLog }: EmptyDiaryProps): ReactElement {
  if (restore.status === 'finished') {
    return (
      <EmptyState
        illustration="turtle"
        title="No entries yet"
        message="Log your first sighting or catch. It saves on your phone, even with no signal."
        action={{ label: 'Log', icon: PlusIcon, onPress: onLog }}
      />
    );
  }
  if (restore.status === 'running') {
    return (
      <View style={styles.loading}>
        <RestoreNotice restore={restore} entryCount={0} />
        <SkeletonList />
      </View>
    );
  }
  const isOffline = restore.status === 'offline';
  return (
    <View style={styles.paused}>
      <EmptyState
        illustration={isOffline ? 'seabird' : 'crustacean'}
        title={isOffline ? 'Waiting for signal' : 'Your diary didn’t load'}
        message={
          isOffline
            ? 'Earlier entries appear once you’re online. You can log new ones now.'
            : 'Shoalbook is having trouble right now. You can still log new entries.'
        }
        action={{
          label: 'Try again',
          icon: ArrowClockwiseIcon,
          variant: 'secondary',
          onPress: restore.retry,
        }}
      />
    </View>
  );
}

interface NoMatchesProps {
  tab: DiaryView['tab'];
  onClear: () => void;
}

export function NoMatches({ tab, onClear }: NoMatchesProps): ReactElement {
  return (
    <EmptyState
      illustration="cephalopod"
      title={`No ${tab} match`}
      message={tab === 'entries' ? 'Try other words or wider filters.' : 'Try another name.'}
      action={{ label: `Show all ${tab}`, variant: 'secondary', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  loading: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  paused: { flexGrow: 1, paddingBottom: sizes.button },
});
