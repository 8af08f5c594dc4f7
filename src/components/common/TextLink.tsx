import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { spacing, tones } from '@/theme';

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

/** A small action that lines up with the text around it. */
export function TextLink({ label, onPress }: TextLinkProps): ReactElement {
  return (
    <Touchable hitSlop={spacing.md} onPress={() => onPress()} style={styles.link}>
      <AppText variant="captionStrong" color={tones.info.foreground}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
