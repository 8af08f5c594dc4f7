import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Notice } from './Notice';

interface OfflineNoticeProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Says that the content beside it may be out of date. Renders nothing while online. */
export function OfflineNotice({ message, style }: OfflineNoticeProps): ReactElement | null {
  return useIsOnline() ? null : (
    <View style={style}>
      <Notice tone="neutral" icon={CloudSlashIcon} title="You’re offline" message={message} />
    </View>
  );
}
