import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const TIMING = { duration: 450, easing: Easing.out(Easing.cubic) };

/** Grows from 0 to `target` and then follows it, or jumps there when the system asks for less motion. */
export function useGrowth(target: number): SharedValue<number> {
  const still = useReducedMotion();
  const value = useSharedValue(still ? target : 0);
  useEffect(() => value.set(still ? target : withTiming(target, TIMING)), [value, target, still]);
  return value;
}
