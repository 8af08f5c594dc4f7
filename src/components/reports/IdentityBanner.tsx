import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { radii, spacing, tones } from '@/theme';

const { foreground, background } = tones.success;

interface IdentityBannerProps {
  title: string;
  message: string;
}

export function IdentityBanner({ title, message }: IdentityBannerProps): ReactElement {
  return (
    <View style={styles.banner}>
      <ShieldCheckIcon size={32} color={foreground} weight="fill" />
      <View style={styles.texts}>
        <AppText variant="cardTitle" color={foreground}>
          {title}
        </AppText>
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: background,
  },
  texts: { flex: 1 },
});
