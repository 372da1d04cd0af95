import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused and `onPress` is defined, Android's back button calls it instead of leaving. */
export function useAndroidBackButton(onPress: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    onPress?.();
    return onPress !== undefined;
  });

  useEffect(() => {
    if (Platform.OS === 'android' && isFocused) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
      return () => subscription.remove();
    }
  }, [isFocused]);
}
