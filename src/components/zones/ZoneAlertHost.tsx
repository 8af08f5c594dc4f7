import { usePathname } from 'expo-router';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/IconBadge';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useServices';
import { navigateToZone } from '@/hooks/zones/navigateToZone';
import type { ZoneAlert } from '@/lib/alertDecision';
import { colors, radii, shadows, sizes, spacing, tones } from '@/theme';

import { ZONE_APPEARANCES } from './zoneAppearance';

const DURATION_MS = 12_000;

interface ZoneAlertCardProps {
  alert: ZoneAlert;
  onDismiss: (zoneId: string) => void;
}

function ZoneAlertCard({ alert, onDismiss }: ZoneAlertCardProps): ReactElement {
  const { zone, title, body } = alert;
  const appearance = ZONE_APPEARANCES[zone.type];
  const insets = useSafeAreaInsets();
  // The alert replaces the map's banner. Elsewhere it leaves the header's buttons uncovered.
  const top = insets.top + (usePathname() === '/' ? spacing.xs : sizes.header);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    const timer = setTimeout(() => onDismiss(zone.id), DURATION_MS);
    return () => clearTimeout(timer);
  }, [body, onDismiss, title, zone.id]);

  function openZone(): void {
    onDismiss(zone.id);
    navigateToZone(zone.id);
  }

  return (
    <View
      testID={`zone-alert-${zone.type}`}
      style={[styles.card, { top, backgroundColor: tones[appearance.tone].foreground }]}
    >
      <Touchable accessibilityHint="Opens the rules" onPress={openZone} style={styles.content}>
        <IconBadge {...appearance} size={44} />
        <View style={styles.texts}>
          <AppText
            variant="cardTitle"
            color={colors.surface}
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            color={colors.surface}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {body}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={XIcon}
        label="Hide zone alert"
        variant="plain"
        color={colors.surface}
        onPress={() => onDismiss(zone.id)}
      />
    </View>
  );
}

/** Shows alerts one at a time without taking the focus, and opens a tapped notification's zone. */
export function ZoneAlertHost(): ReactElement | null {
  const { notifier } = useAdapters();
  const { zoneAlerts } = useAccount();
  const alert = useStore(zoneAlerts.store, (state) => state.alerts[0]);

  useEffect(
    () =>
      notifier.subscribeToTaps((zoneId) => {
        zoneAlerts.dismissAlert(zoneId);
        navigateToZone(zoneId);
      }),
    [notifier, zoneAlerts],
  );

  if (!alert) {
    return null;
  }
  return (
    <Portal>
      <ZoneAlertCard alert={alert} onDismiss={zoneAlerts.dismissAlert} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    boxShadow: shadows.raised,
  },
  content: {
    flex: 1,
    minHeight: 84,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
