import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { useGrowth } from './useGrowth';

const GrowingRect = Animated.createAnimatedComponent(Rect);
const HEIGHT = 12;
/** About 4 px on a phone: any amount above zero can be seen. */
const SHORTEST = 0.012;

/** `length` runs from 0 to 1. The row around the bar speaks for it. */
export function Bar({ length, colour }: { length: number; colour: string }): ReactNode {
  const { theme } = useUnistyles();
  const drawn = useGrowth(length > 0 ? Math.max(length, SHORTEST) : 0);
  const animatedProps = useAnimatedProps(() => ({ width: `${(drawn.get() * 100).toFixed(3)}%` }));
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      aria-hidden
      style={{ borderRadius: HEIGHT / 2, backgroundColor: theme.track, overflow: 'hidden' }}
    >
      <GrowingRect testID="bar" height={HEIGHT} rx={HEIGHT / 2} fill={colour} animatedProps={animatedProps} />
    </Svg>
  );
}
