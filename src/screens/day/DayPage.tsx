import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { HelpButton } from '@/components/itinerary/HelpButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDayContext } from '@/hooks/useDayContext';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { formatDayPosition, formatDayTitle } from '@/utils/formatDay';

/** Screen width per character below which a title in the larger type would wrap. */
const MIN_WIDTH_PER_CHARACTER = 19;

/** The header and scrolling body that the Plan and Route tabs share. */
export function DayPage({ children }: { children: ReactNode }): ReactNode {
  const { trip, day } = useDayContext();
  const navigation = useDayNavigation();
  const tabBarHeight = useBottomTabBarHeight();
  const title = formatDayTitle(day);
  const isLongTitle = useWindowDimensions().width / title.length < MIN_WIDTH_PER_CHARACTER;

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        overline={formatDayPosition(day, trip.dayCount)}
        title={title}
        titleVariant={isLongTitle ? 'listTitle' : 'sectionTitle'}
        onBack={navigation.pop}
        trailing={<HelpButton variant="surface" />}
      />
      <ScrollView contentContainerStyle={{ paddingBottom: tabBarHeight }}>
        <View className="gap-5 px-6 pb-6 pt-1">{children}</View>
      </ScrollView>
    </View>
  );
}
