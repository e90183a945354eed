import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { IconButton } from '@/components/ui/IconButton';
import { Landscape } from '@/components/ui/Landscape';

const FORM_HEIGHT = 520;
const SHEET_OVERLAP = 25;
const MIN_ILLUSTRATION_HEIGHT = 110;
/** Keeps the field's error and the main button visible above the keyboard. */
const KEYBOARD_OFFSET = 120;

interface AuthLayoutProps {
  title: string;
  message: string;
  onBack?(): void;
  children: ReactNode;
}

/** A form on a white sheet that scrolls over the illustration. */
export function AuthLayout({ title, message, onBack, children }: AuthLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height, width } = useWindowDimensions();
  const sheetTop = Math.max(
    MIN_ILLUSTRATION_HEIGHT + insets.top,
    Math.min(width * 0.72, height - FORM_HEIGHT),
  );

  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <View className="absolute inset-x-0 top-0" style={{ height: sheetTop + SHEET_OVERLAP }}>
        <Landscape />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View className="px-6 pt-3" style={{ height: sheetTop - insets.top }}>
          {onBack && (
            <IconButton variant="floating" icon="chevron-back" label="Back" onPress={onBack} />
          )}
        </View>
        <View
          className="rounded-t-sheet bg-background px-6 pt-6"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View className="flex-row items-center gap-2">
            <BrandMark size={28} color="primary" />
            <AppText variant="listTitle" weight="semibold" color="primary">
              Daymark
            </AppText>
          </View>
          <AppText role="heading" variant="title" className="mt-3">
            {title}
          </AppText>
          <AppText color="textSecondary" className="mb-6 mt-1">
            {message}
          </AppText>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
