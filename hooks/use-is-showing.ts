import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Tells, after a wait, whether the user is still looking at this component. */
export function useIsShowing() {
  const navigation = useNavigation();
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);
  return () => mounted.current && navigation.isFocused();
}
