import { type ReactNode, useState } from 'react';
import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useMaskLabel } from '../../hooks/useMaskLabel';
import { useTransitionStyle } from '../../hooks/useMotion';
import { AnimatedPressable } from '../../theme/motion';
import { motion, radius } from '../../theme/tokens';

const PRESSED_OPACITY = 0.75;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button role and press feedback. */
export function Touchable({
  role = 'button',
  'aria-label': label,
  onPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  const getMaskLabel = useMaskLabel();
  const [isPressed, setIsPressed] = useState(false);
  const transitionStyle = useTransitionStyle('transform', motion.pressMs);
  return (
    <AnimatedPressable
      role={role}
      aria-label={getMaskLabel?.(label) ?? label}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[styles.control, style, isPressed ? styles.pressed : styles.released, transitionStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Shapes the hover background and the focus ring of a control without a radius of its own.
  control: { borderRadius: radius.card },
  released: { transform: [{ scale: 1 }] },
  pressed: { opacity: PRESSED_OPACITY, transform: [{ scale: motion.pressScale }] },
});
