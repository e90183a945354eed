import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { BackHandler, Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { clamp } from '@/domain/numeric';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

const EXPANDED_HEIGHT_RATIO = 0.3;
const ANIMATION = { duration: 200 };
/** A released drag settles on the side that it would have reached after this long. */
const PROJECTION_SEC = 0.2;
/** The content gives up its height before anything else in the panel does. */
const CONTENT_STYLE = { flexShrink: 1, overflow: 'hidden' } as const;

interface PullUpSectionProps {
  /** The accessible name of the handle. */
  label: string;
  /** Always visible. Dragging or tapping it reveals `children`. */
  summary: ReactNode;
  children: ReactNode;
}

export function PullUpSection({ label, summary, children }: PullUpSectionProps): ReactNode {
  const expandedHeight = useWindowDimensions().height * EXPANDED_HEIGHT_RATIO;
  const isVisible = useIsScreenVisible();
  const [isExpanded, setIsExpanded] = useState(false);
  const height = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  const animateTo = useCallback(
    (shouldExpand: boolean) => {
      setIsExpanded(shouldExpand);
      height.set(withTiming(shouldExpand ? expandedHeight : 0, ANIMATION));
    },
    [height, expandedHeight],
  );

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-8, 8])
        .onStart(() => setIsExpanded(true))
        .onChange(({ changeY }) => height.set(clamp(height.get() - changeY, 0, expandedHeight)))
        .onEnd(({ velocityY }) =>
          animateTo(height.get() - velocityY * PROJECTION_SEC > expandedHeight / 2),
        )
        .withTestId('pull-up'),
    [height, expandedHeight, animateTo],
  );

  useEffect(() => {
    if (!isExpanded || !isVisible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      animateTo(false);
      return true;
    });
    return () => subscription.remove();
  }, [isExpanded, isVisible, animateTo]);

  return (
    <>
      <GestureDetector gesture={panGesture}>
        <View collapsable={false}>
          <Pressable
            role="button"
            aria-label={label}
            aria-expanded={isExpanded}
            onPress={() => animateTo(!isExpanded)}
            className="absolute inset-0 items-center pt-1.5 active:opacity-50"
          >
            <View className="h-1 w-10 rounded-full bg-borderStrong" />
          </Pressable>
          <View pointerEvents="none" className="pt-[18px]">
            {summary}
          </View>
        </View>
      </GestureDetector>
      <Animated.View style={[CONTENT_STYLE, heightStyle]}>{isExpanded && children}</Animated.View>
    </>
  );
}
