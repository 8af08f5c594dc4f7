import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';

export function ProjectsOfflineNotice(): ReactElement | null {
  return useIsOnline() ? null : (
    <Notice
      tone="neutral"
      icon={CloudSlashIcon}
      message="You’re offline. Records save on your phone and sync later."
    />
  );
}
