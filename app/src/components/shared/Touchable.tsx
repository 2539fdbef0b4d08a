import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useMaskLabel } from '../../hooks/useMaskLabel';
import { motion } from '../../theme/tokens';

const PRESSED_OPACITY = 0.75;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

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
  const pressStyle = useAnimatedStyle(() => ({
    opacity: isPressed ? PRESSED_OPACITY : 1,
    transform: [{ scale: withTiming(isPressed ? motion.pressScale : 1, { duration: motion.pressMs }) }],
  }));
  return (
    <AnimatedPressable
      role={role}
      aria-label={getMaskLabel(label) ?? label}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
