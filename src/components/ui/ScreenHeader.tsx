import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

/** The header does not scroll, so its text is limited to leave room for the content. */
const MAX_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title: string;
  titleVariant?: 'title' | 'sectionTitle' | 'listTitle';
  /** A caption above the title. */
  overline?: string;
  /** A caption below the title. */
  subtitle?: string;
  /** Shows the Back button. */
  onBack?(): void;
  /** A control at the trailing edge, usually an `IconButton`. */
  trailing?: ReactNode;
}

/** The top of a screen, including the status bar's inset and the side margins. */
export function ScreenHeader({
  title,
  titleVariant = 'title',
  overline,
  subtitle,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-3 px-6 py-3" style={{ marginTop: insets.top }}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <View className="flex-1">
        {overline && (
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {overline}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={titleVariant}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
