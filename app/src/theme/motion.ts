import { Pressable, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

export { useReducedMotion } from 'react-native-reanimated';

/** These two run the CSS transitions and animations of their style. */
export const AnimatedView = Animated.View;
export const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type MotionStyle = CSSStyle<ViewStyle>;

/** Returns the style that animates from `startStyle`, whose `transform` is a string, to the element's own style. */
export function createKeyframeStyle(startStyle: Pick<ViewStyle, 'opacity' | 'transform' | 'width'>): MotionStyle {
  return { animationName: { from: startStyle } };
}
