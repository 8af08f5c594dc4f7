import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { GradientHeader } from '@/components/common/GradientHeader';
import { IconButton } from '@/components/common/IconButton';
import { Tag } from '@/components/common/Tag';
import { useProfile } from '@/hooks/useAccount';
import { ROLE_LABELS } from '@/lib/profileLabels';
import { colors, spacing, tones } from '@/theme';

export function ProfileHeader(): ReactElement {
  const { displayName, community, role } = useProfile();
  return (
    <GradientHeader>
      <View style={styles.row}>
        <Avatar name={displayName} size={72} backgroundColor={colors.surface} />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {displayName}
          </AppText>
          {community !== null && (
            <AppText variant="caption" color={tones.neutral.foreground} numberOfLines={2}>
              {community}
            </AppText>
          )}
          <Tag label={ROLE_LABELS[role]} tone="info" />
        </View>
        <IconButton
          icon={PencilSimpleIcon}
          label="Edit profile"
          variant="translucent"
          onPress={() => router.navigate('/profile/edit')}
        />
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
});
