import type { ViewStyle } from 'react-native';
import { type MotionStyle, useReducedMotion } from '../theme/motion';

/** The style that animates each change of `property`. Empty under reduced motion. */
export function useTransitionStyle(property: keyof ViewStyle, durationMs: number): MotionStyle {
  return useReducedMotion() ? {} : { transitionProperty: property, transitionDuration: `${durationMs}ms` };
}

/** The styles that play a `createKeyframeStyle` result on mount. Empty under reduced motion. */
export function useAnimationStyles(keyframeStyle: MotionStyle, durationMs: number): MotionStyle[] {
  const timing: MotionStyle = { animationDuration: `${durationMs}ms`, animationTimingFunction: 'ease-out' };
  return useReducedMotion() ? [] : [keyframeStyle, timing];
}
