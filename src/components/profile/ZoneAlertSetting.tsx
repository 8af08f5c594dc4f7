import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/account/TextLink';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { usePermissions } from '@/hooks/profile/usePermissions';
import { useUpdateProfile } from '@/hooks/profile/useUpdateProfile';
import { useProfile } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useServices';
import { BACKGROUND_LOCATION_DISCLOSURE, type PermissionStep } from '@/lib/onboarding';
import { findAlertLimitation } from '@/lib/profileLabels';
import { colors, spacing } from '@/theme';

/** Lines up with the titles of the rows, past their icons. */
const TEXT_INDENT = 48;

export function ZoneAlertSetting(): ReactElement {
  const { system } = useAdapters();
  const { alertsOn } = useProfile();
  const updateProfile = useUpdateProfile();
  const { permissions, requestPermission } = usePermissions();
  const [isDisclosing, setIsDisclosing] = useState(false);
  const fix = useAction((request: PermissionStep | null) =>
    request ? requestPermission(request) : system.openSettings(),
  );
  const limitation = alertsOn && permissions ? findAlertLimitation(permissions) : null;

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
          <AppText variant="caption" color={colors.textSecondary}>
            {limitation.message}
          </AppText>
          <TextLink
            label={limitation.actionLabel}
            onPress={() =>
              limitation.request === 'backgroundLocation'
                ? setIsDisclosing(true)
                : fix.run(limitation.request)
            }
          />
          <ErrorNotice error={fix.error} />
        </View>
      )}
      {isDisclosing && (
        <ConfirmDialog
          title="Alerts all the time"
          message={`${BACKGROUND_LOCATION_DISCLOSURE} Choose “Always” or “Allow all the time”.`}
          confirmLabel="Ask me now"
          cancelLabel="Not now"
          onConfirm={() => {
            setIsDisclosing(false);
            void fix.run('backgroundLocation');
          }}
          onCancel={() => setIsDisclosing(false)}
        >
          {/* A system that has asked before shows no prompt, and does not say so. */}
          <Button
            label="Open Settings"
            variant="secondary"
            onPress={() => {
              setIsDisclosing(false);
              void fix.run(null);
            }}
          />
        </ConfirmDialog>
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
