import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the screen when `isFinished` becomes true, unless another screen covers it. */
export function useGoBackWhen(isFinished: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isFinished && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);
}
