// Browsers run CSS transitions and animations themselves, and Reanimated would be a quarter of the web bundle.
import { StyleSheet, type ViewStyle } from 'react-native';

export { Pressable as AnimatedPressable, View as AnimatedView } from 'react-native';

const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');

export function useReducedMotion(): boolean {
  return reducedMotionQuery.matches;
}

/** React Native Web compiles keyframes only in `StyleSheet.create`. */
export function createKeyframeStyle(startStyle: ViewStyle): ViewStyle {
  const style: ViewStyle & { animationKeyframes: object } = { animationKeyframes: { from: startStyle } };
  return StyleSheet.create({ style }).style;
}
