import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Space below the caret for a field's counter or error. */
const CARET_MARGIN = 56;

interface FormBodyProps {
  children: ReactNode;
  /** The main actions. They stay above the home bar and the keyboard. */
  footer: ReactNode;
}

/** The scrolling part of a screen with text fields, and its footer. */
export function FormBody({ children, footer }: FormBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-5 px-6 pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View className="bg-background" style={{ paddingBottom: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className="flex-row gap-2 border-t border-border px-6 py-3"
          >
            {footer}
          </View>
        </View>
      </KeyboardStickyView>
    </>
  );
}
