import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SessionExpiredNotice } from '@/components/account/SessionExpiredNotice';
import { Notice } from '@/components/common/Notice';
import { Tag } from '@/components/common/Tag';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { radii, shadows, spacing } from '@/theme';

import { ZoneBanner } from './ZoneBanner';

/** The banner and the notices that float over the top of the map. */
export function MapStatus(): ReactElement {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { zoneAlerts } = useAccount();
  const hasStartFailed = useStore(zoneAlerts.store, (state) => state.hasBackgroundStartFailed);
  // iOS refuses the start while location services are off, which the banner already reports.
  const isLocationUnavailable = useStore(
    useServices().position.store,
    (state) => state.isUnavailable,
  );
  const hasAlert = useStore(zoneAlerts.store, (state) => state.alerts.length > 0);
  return (
    <View style={[styles.column, { top: insets.top + spacing.xs }]}>
      {/* An alert takes the banner's place, and a taller banner would show below it. */}
      <View style={[styles.banner, hasAlert && styles.hidden]}>
        <ZoneBanner />
      </View>
      <SessionExpiredNotice style={styles.notice} />
      {hasStartFailed && !isLocationUnavailable && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon={BellSlashIcon}
            title="Alerts work only while the app is open"
            message="Your phone didn’t start them in the background."
            action={{ label: 'Try again', onPress: zoneAlerts.updateBackgroundTask }}
          />
        </View>
      )}
      {!isOnline && (
        <View style={styles.chip}>
          <Tag label="offline" tone="neutral" icon={CloudSlashIcon} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  banner: {
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  hidden: { opacity: 0 },
  notice: { alignSelf: 'stretch', borderRadius: radii.inset, boxShadow: shadows.subtle },
  chip: { borderRadius: radii.round, boxShadow: shadows.subtle },
});
