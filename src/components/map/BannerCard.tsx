import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { IconBadge } from '@/components/common/IconBadge';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, shadows, spacing, tones, type Tone } from '@/theme';

/** The banner floats over the map and cannot scroll, so its text grows less than other text. */
const TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: 1.4 };
/** Below this window width, the icons give their room to the zone's name. */
const MIN_FULL_WIDTH = 360;

export interface BannerCardProps {
  icon: Icon;
  tone: Tone;
  /** A line above `title`. With it, `message` takes the tone's colour. */
  overline?: string;
  title: string;
  message: string;
  onPress?: () => void;
}

export function BannerCard({
  icon,
  tone,
  overline,
  title,
  message,
  onPress,
}: BannerCardProps): ReactElement {
  const hasOverline = overline !== undefined;
  const isNarrow = useWindowDimensions().width < MIN_FULL_WIDTH;
  const cardStyle = [styles.card, isNarrow && styles.narrowCard];
  const content = (
    <>
      <IconBadge icon={icon} tone={tone} size={isNarrow ? 32 : 44} />
      <View style={styles.texts}>
        {hasOverline && <Caption {...TEXT_PROPS}>{overline}</Caption>}
        <AppText variant="cardTitle" {...TEXT_PROPS}>
          {title}
        </AppText>
        <AppText
          variant={hasOverline ? 'captionStrong' : 'caption'}
          color={hasOverline ? tones[tone].foreground : colors.textSecondary}
          {...TEXT_PROPS}
        >
          {message}
        </AppText>
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible testID="zone-banner" style={cardStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable testID="zone-banner" onPress={() => onPress()} style={cardStyle}>
      {content}
      {!isNarrow && <CaretRightIcon size={18} color={colors.textSecondary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  narrowCard: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  texts: { flex: 1 },
});
