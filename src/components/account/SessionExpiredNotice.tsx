import { router } from 'expo-router';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { useIsSessionExpired } from '@/hooks/account/useIsSessionExpired';
import { useIsOnline } from '@/hooks/useIsOnline';

interface SessionExpiredNoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** Asks for a new code, and only when there is a network to send one over. */
export function SessionExpiredNotice({ style }: SessionExpiredNoticeProps): ReactElement | null {
  const isExpired = useIsSessionExpired();
  const isOnline = useIsOnline();
  if (!isExpired || !isOnline) {
    return null;
  }
  return (
    <View style={style}>
      <Notice
        tone="warning"
        icon={KeyIcon}
        title="Sign in again to keep syncing"
        message="Your diary is safe on this phone."
        action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
      />
    </View>
  );
}
