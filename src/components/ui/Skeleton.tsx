import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** One block of a loading state. `className` sets its size and radius. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={clsx('bg-border', className)} />;
}

interface SkeletonGroupProps {
  /** The accessible name, such as "Loading trips". */
  label: string;
  children: ReactNode;
  className?: string;
}

/** Pulses its `Skeleton`s together and presents them as one progress indicator. */
export function SkeletonGroup({ label, children, className }: SkeletonGroupProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
