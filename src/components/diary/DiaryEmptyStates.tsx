import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import type { DiaryView } from '@/hooks/diary/useDiaryView';
import type { Restore } from '@/hooks/diary/useRestore';

/** Until the first pull ends, the phone cannot tell a new account from one with earlier entries. */
const EMPTY_MESSAGES: Record<Restore['status'], string> = {
  finished: 'Log your first sighting or catch. It saves on your phone, even with no signal.',
  running: 'Checking for earlier entries. You can log a new one now.',
  offline: 'You can log with no signal. Any earlier entries appear once you’re online.',
  failed: 'You can log a sighting or catch meanwhile.',
};

interface EmptyDiaryProps {
  restore: Restore;
  onLog: () => void;
}

export function EmptyDiary({ restore, onLog }: EmptyDiaryProps): ReactElement {
  return (
    <EmptyState
      illustration="turtle"
      title="No entries yet"
      message={EMPTY_MESSAGES[restore.status]}
      action={{ label: 'Log', icon: PlusIcon, onPress: onLog }}
    />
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
