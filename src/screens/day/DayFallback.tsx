import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, use } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadError } from '@/components/ui/LoadError';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useDayNavigation } from '@/hooks/useDayNavigation';

interface DayFallbackProps {
  subject: 'day' | 'route';
  /** A query that has no data: it is loading, has failed or found nothing. */
  query: UseQueryResult<unknown>;
}

export function DayFallback({ subject, query }: DayFallbackProps): ReactNode {
  const navigation = useDayNavigation();
  const tabBarHeight = use(BottomTabBarHeightContext);

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title="" onBack={navigation.pop} />
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: tabBarHeight }}>
        <View className="grow px-6">
          {query.isPending && <DaySkeleton label={`Loading the ${subject}`} />}
          {query.isError && <LoadError title={`We couldn’t open this ${subject}`} />}
          {query.isSuccess && (
            <EmptyState
              icon="calendar-outline"
              title={`This ${subject} is no longer in your trip`}
              message="Your tour operator has changed the itinerary."
              action={{ label: 'Go back', onPress: navigation.pop }}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}

function DaySkeleton({ label }: { label: string }): ReactNode {
  return (
    <SkeletonGroup label={label} className="gap-3 pt-2">
      <Skeleton className="h-4 rounded-lg" />
      <Skeleton className="h-4 w-2/3 rounded-lg" />
      {[0, 1, 2].map((rowIndex) => (
        <View key={rowIndex} className="mt-4 flex-row gap-3">
          <Skeleton className="h-9 w-9 rounded-full" />
          <View className="flex-1 gap-3 pt-2">
            <Skeleton className="h-5 w-1/2 rounded-lg" />
            <Skeleton className="h-4 w-5/6 rounded-lg" />
          </View>
        </View>
      ))}
      <Skeleton className="ml-12 h-44 rounded-2xl" />
    </SkeletonGroup>
  );
}
