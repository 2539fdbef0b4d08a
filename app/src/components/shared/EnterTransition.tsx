import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface EnterTransitionProps extends ViewProps {
  durationMs: number;
  offsetY: number;
}

/** Fades in and slides up from `offsetY` on mount. */
export function EnterTransition({ durationMs, offsetY, style, ...props }: EnterTransitionProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [progress, durationMs]);

  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, transitionStyle]} {...props} />;
}
