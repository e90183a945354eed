import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type CompositeNavigationProp, useNavigation } from '@react-navigation/native';

import type { DayTabParamList, RootNavigation } from '@/navigation/types';

type DayNavigation = CompositeNavigationProp<
  BottomTabNavigationProp<DayTabParamList>,
  RootNavigation
>;

/** Navigation from inside a day's tab, to its sibling tabs and to the root stack. */
export function useDayNavigation(): DayNavigation {
  return useNavigation<DayNavigation>();
}
