import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { scrims } from '@/constants/theme';

const PHOTO_HEIGHT_RATIO = 0.35;
const SHEET_OVERLAP = 25;
const TOOLBAR_HEIGHT = 68;
const FADE_DURATION_MS = 150;

interface ParallaxLayoutProps {
  imageUrl: string | null;
  /** Appears in the toolbar once the photo has scrolled away. */
  title: string;
  onBack(): void;
  trailing: ReactNode;
  children: ReactNode;
}

/** A photo that scrolls at half speed under a rounded white sheet. */
export function ParallaxLayout({
  imageUrl,
  title,
  onBack,
  trailing,
  children,
}: ParallaxLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const photoSpeed = useReducedMotion() ? 1 : 0.5;
  const photoHeight = Math.round(useWindowDimensions().height * PHOTO_HEIGHT_RATIO);
  const sheetTop = photoHeight - SHEET_OVERLAP;
  const collapseOffset = sheetTop - insets.top - TOOLBAR_HEIGHT;
  const scrollOffset = useSharedValue(0);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
    const shouldCollapse = contentOffset.y > collapseOffset;
    if (shouldCollapse !== isCollapsed) scheduleOnRN(setIsCollapsed, shouldCollapse);
  });

  const photoStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -Math.max(scrollOffset.get(), 0) * photoSpeed },
      // Overscroll stretches the photo, so that no gap opens above the sheet.
      { scale: 1 - Math.min(scrollOffset.get(), 0) / photoHeight },
    ],
  }));

  return (
    <View className="flex-1 overflow-hidden">
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { height: photoHeight, transformOrigin: 'top' },
          photoStyle,
        ]}
      >
        <Photo imageUrl={imageUrl} className="flex-1" />
        <LinearGradient
          colors={scrims.dark}
          style={[StyleSheet.absoluteFill, { height: insets.top * 2 }]}
        />
      </Animated.View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 top-0 z-10"
        style={{ paddingTop: insets.top }}
      >
        {isCollapsed && (
          <Animated.View
            entering={FadeIn.duration(FADE_DURATION_MS)}
            exiting={FadeOut.duration(FADE_DURATION_MS)}
            style={StyleSheet.absoluteFill}
          >
            <View className="flex-1 border-b border-border bg-background" />
          </Animated.View>
        )}
        <View
          pointerEvents="box-none"
          className="flex-row items-center justify-between gap-3 px-6"
          style={{ height: TOOLBAR_HEIGHT }}
        >
          <IconButton variant="floating" icon="chevron-back" label="Back" onPress={onBack} />
          {isCollapsed && (
            <AppText variant="listTitle" numberOfLines={1} className="shrink">
              {title}
            </AppText>
          )}
          {trailing}
        </View>
      </View>
      <Animated.ScrollView
        onScroll={handleScroll}
        contentContainerStyle={{ flexGrow: 1, paddingTop: sheetTop }}
      >
        <View
          className="grow gap-5 rounded-t-sheet bg-background px-6 pt-6"
          style={{ paddingBottom: insets.bottom + 24 }}
        >
          {children}
        </View>
      </Animated.ScrollView>
    </View>
  );
}
