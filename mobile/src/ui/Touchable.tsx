import { motion } from '@dutymark/theme';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  children: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it springs on press. Reanimated honours reduced motion. */
export function Touchable({ role = 'button', onPress, style, ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(motion.pressedScale, motion.spring))}
      onPressOut={() => scale.set(withSpring(1, motion.spring))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
