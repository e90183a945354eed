import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { type ReactNode, use } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { shadows } from '@/constants/theme';
import { useDayContext } from '@/hooks/useDayContext';

const MAX_FONT_SCALE = 1.3;
const MIN_BOTTOM_PADDING = 4;

const TAB_ICONS: Record<string, IconName> = {
  Plan: 'list-outline',
  Route: 'trail-sign-outline',
  Map: 'map-outline',
};

/** Overlays the screens, so that the map shows behind its rounded corners. */
export function DayTabsBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { session } = useDayContext();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[shadows.floating, { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }]}
      className="absolute inset-x-0 bottom-0 flex-row rounded-t-sheet bg-background px-5"
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          hasOpenSession={route.name === 'Map' && session !== null}
          onPress={() => navigation.navigate(route.name, {})}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: string;
  isSelected: boolean;
  hasOpenSession: boolean;
  onPress(): void;
}

function TabButton({ name, isSelected, hasOpenSession, onPress }: TabButtonProps): ReactNode {
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      accessibilityHint={hasOpenSession ? 'Route in progress' : undefined}
      onPress={onPress}
      className="flex-1 items-center pt-2.5 active:opacity-60"
    >
      <View>
        <Icon name={TAB_ICONS[name]} size={24} color={color} />
        {hasOpenSession && (
          <View className="absolute -right-1.5 -top-0.5 h-3 w-3 rounded-full border-2 border-white bg-userMarker" />
        )}
      </View>
      <AppText
        variant="caption"
        color={color}
        weight={isSelected ? 'medium' : 'regular'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </AppText>
      <View
        className={clsx(
          'mt-0.5 h-0.5 w-8 rounded-full',
          isSelected ? 'bg-primary' : 'bg-transparent',
        )}
      />
    </Pressable>
  );
}
