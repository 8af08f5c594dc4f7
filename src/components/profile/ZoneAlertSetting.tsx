import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextLink } from '@/components/common/TextLink';
import { useAction } from '@/hooks/useAction';
import { usePermissions } from '@/hooks/profile/usePermissions';
import { useUpdateProfile } from '@/hooks/profile/useUpdateProfile';
import { useProfile } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { BACKGROUND_LOCATION_DISCLOSURE, type PermissionStep } from '@/lib/onboarding';
import { findAlertLimitation } from '@/lib/profileLabels';
import { spacing } from '@/theme';

/** Lines up with the titles of the rows, past their icons. */
const TEXT_INDENT = 48;

export function ZoneAlertSetting(): ReactElement {
  const { adapters, position } = useServices();
  const { alertsOn } = useProfile();
  const updateProfile = useUpdateProfile();
  const { permissions, requestPermission } = usePermissions();
  const [dialog, setDialog] = useState<'disclosure' | 'settings' | null>(null);
  const limitation = alertsOn && permissions ? findAlertLimitation(permissions) : null;

  const grant = useAction(async (request: PermissionStep | null) => {
    setDialog(null);
    if (request === null) {
      await adapters.system.openSettings();
    } else if (request !== 'backgroundLocation') {
      await requestPermission(request);
    } else if ((await position.requestBackgroundPermission()) !== 'background') {
      // A system that has asked before shows no prompt, and does not say so.
      setDialog('settings');
    }
  });

  function startGrant(request: PermissionStep | null): void {
    // Google Play requires this dialog; Apple rejects one that can cancel the system prompt.
    if (request === 'backgroundLocation' && Platform.OS === 'android') {
      setDialog('disclosure');
    } else {
      void grant.run(request);
    }
  }

  return (
    <View>
      <SwitchRow
        icon={BellIcon}
        title="Zone alerts"
        isOn={alertsOn}
        onChange={(isOn) => updateProfile({ alertsOn: isOn })}
      />
      {limitation && (
        <View style={styles.limitation}>
          <Caption>{limitation.message}</Caption>
          <TextLink label={limitation.actionLabel} onPress={() => startGrant(limitation.request)} />
          <ErrorNotice error={grant.error} />
        </View>
      )}
      {dialog === 'disclosure' && (
        <ConfirmDialog
          title="Alerts all the time"
          message={BACKGROUND_LOCATION_DISCLOSURE}
          confirmLabel="Continue"
          cancelLabel="No thanks"
          onConfirm={() => grant.run('backgroundLocation')}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'settings' && (
        <ConfirmDialog
          title="Change it in Settings"
          message={`${BACKGROUND_LOCATION_DISCLOSURE} That needs location access all the time.`}
          confirmLabel="Open Settings"
          onConfirm={() => grant.run(null)}
          onCancel={() => setDialog(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  limitation: {
    gap: 2,
    marginTop: -spacing.xxs,
    paddingLeft: TEXT_INDENT,
    paddingBottom: spacing.xs,
  },
});
