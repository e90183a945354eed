import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The scrolling part of a screen, with the side margins and the home bar's inset. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
      <View className="grow gap-6 px-6 pb-6 pt-1">{children}</View>
    </ScrollView>
  );
}
