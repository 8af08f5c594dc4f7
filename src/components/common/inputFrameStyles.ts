import { StyleSheet } from 'react-native';

import { colors, radii, tones } from '@/theme';

/** The border of an input, and its states. */
export const inputFrameStyles = StyleSheet.create({
  frame: { borderWidth: 2, borderColor: colors.border, borderRadius: radii.input },
  focused: { borderColor: colors.borderFocused },
  invalid: { borderColor: tones.danger.foreground },
});
