import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactNode, use, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { RegisterSheetContext } from '@/components/ui/SheetProvider';

const EXIT_ANIMATION = FadeOut.duration(150);
/** The strip of backdrop that stays tappable above the tallest sheet. */
const MIN_BACKDROP_HEIGHT = 44;

interface SheetProps {
  isOpen: boolean;
  /** Called on a downward swipe, a backdrop tap and Android's back button. Must clear `isOpen`. */
  onClose(): void;
  title?: string;
  children: ReactNode;
}

/**
 * A modal bottom sheet that fits its content and scrolls when that is too tall. The content mounts
 * under `SheetProvider`, so it cannot read a screen's own contexts, such as `useRoute`.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactNode {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({ onClose, title, children }: Omit<SheetProps, 'isOpen'>): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const registerSheet = use(RegisterSheetContext);

  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet?.();
  }, [registerSheet]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <Animated.View
        exiting={EXIT_ANIMATION}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          // An accessible container would merge the sheet's controls into one element on iOS.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          maxDynamicContentSize={height - insets.top - MIN_BACKDROP_HEIGHT}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View className="px-6 pt-2" style={{ paddingBottom: insets.bottom + 16 }}>
              {title && (
                <AppText role="heading" variant="sectionTitle" className="mb-2">
                  {title}
                </AppText>
              )}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View pointerEvents="none" style={style} className="rounded-t-sheet bg-background" />;
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-borderStrong" />
    </View>
  );
}
