import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Gives Android's back button to `onBack` instead of the navigator, unless it is `undefined`.
 * The newest listener runs first, so a dialog that opens later still gets the press.
 */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return onBack !== undefined;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
