import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the screen once `condition` holds. A covered screen waits until it has focus again. */
export function useGoBackWhen(condition: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (condition && isFocused) navigation.goBack();
  }, [condition, isFocused, navigation]);
}
