import { type ReactNode, useMemo } from 'react';
import type { ViewProps } from 'react-native';
import { useAnimationStyles } from '../../hooks/useMotion';
import { AnimatedView, createKeyframeStyle } from '../../theme/motion';

interface EnterTransitionProps extends ViewProps {
  durationMs: number;
  offsetY: number;
}

/** Fades in and slides up from `offsetY` on mount. */
export function EnterTransition({ durationMs, offsetY, style, ...props }: EnterTransitionProps): ReactNode {
  const keyframes = useMemo(
    () => createKeyframeStyle({ opacity: 0, transform: `translateY(${offsetY}px)` }),
    [offsetY],
  );
  return <AnimatedView style={[style, useAnimationStyles(keyframes, durationMs)]} {...props} />;
}
