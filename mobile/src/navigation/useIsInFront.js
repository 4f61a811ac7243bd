import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

/**
 * The navigator's `useIsFocused`, a moment later. That one renders the screens on both sides of a move again before
 * the next is drawn. This does it afterwards, in slices that a tap can interrupt.
 */
export function useIsInFront() {
  const navigation = useNavigation();
  const [isInFront, setIsInFront] = useState(() => navigation.isFocused());
  useEffect(() => {
    const follow = () => startTransition(() => setIsInFront(navigation.isFocused()));
    const stops = ['focus', 'blur'].map((event) => navigation.addListener(event, follow));
    follow();
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return isInFront;
}
