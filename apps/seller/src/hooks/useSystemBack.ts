import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a step to take back within a screen, Android's own Back takes it, and does not leave the screen. */
export const useSystemBack = (stepBack: (() => void) | undefined) => {
  useFocusEffect(
    useCallback(() => {
      if (!stepBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stepBack();
        return true;
      });
      return () => subscription.remove();
    }, [stepBack]),
  );
};
