import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button while `isEnabled`. The handler enabled last runs first. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const navigation = useContext(NavigationContext);

  const handlePress = useEffectEvent(() => {
    // A screen stays mounted below the one that covers it.
    const isScreenCovered = navigation?.isFocused() === false;
    if (!isScreenCovered) onPress();
    return !isScreenCovered;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isEnabled]);
}
