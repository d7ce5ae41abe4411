import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a page outside any navigator, where Android's back button would otherwise leave the app. */
export function useBackButton(goBack: () => void): void {
  const onPress = useEffectEvent(goBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
