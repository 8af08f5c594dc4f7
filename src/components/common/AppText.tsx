import type { ReactElement } from 'react';
import type { TextProps, TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { colors, typography, type TextVariant } from '@/theme';

/** Display sizes are already large, so they follow the system text size less far. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  count: 1.2,
  title: 1.3,
  heading: 1.5,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = colors.text,
  align = 'auto',
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
