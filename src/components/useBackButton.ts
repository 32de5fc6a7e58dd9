import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `onBack` is not `null`. */
export function useBackButton(onBack: (() => void) | null): void {
  const isEnabled = onBack !== null;
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
