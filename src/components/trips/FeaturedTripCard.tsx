import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { DownloadPill } from '@/components/trips/DownloadPill';
import type { TripCardProps } from '@/components/trips/TripCard';
import { TripFacts } from '@/components/trips/TripFacts';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Pill } from '@/components/ui/Pill';
import type { Day } from '@/domain/models';
import { useSettings } from '@/hooks/useSettings';
import { useTripDays } from '@/hooks/useTripDays';
import type { RootNavigation } from '@/navigation/types';
import { formatCountdown } from '@/utils/formatDates';
import { formatDayTitle } from '@/utils/formatDay';
import { formatDistance } from '@/utils/formatUnits';

/** A large photo card, with a shortcut to today's day or the next one. */
export function FeaturedTripCard({ trip, today, onPress }: TripCardProps): ReactNode {
  const nextDay = useTripDays(trip.id).data?.find((day) => !day.isRemoved && day.date >= today);
  return (
    <View>
      <Pressable role="button" onPress={onPress} className="active:opacity-80">
        <Photo imageUrl={trip.coverImageUrl} className="aspect-[13/8] w-full rounded-xl" />
        <AppText variant="listTitle" className="mt-3">
          {trip.title}
        </AppText>
        <View className="mt-0.5 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
          <TripFacts trip={trip} today={today} />
          <DownloadPill trip={trip} />
        </View>
        {nextDay?.date === today && (
          <Pill
            tone="accent"
            label={`Day ${nextDay.dayNumber} of ${trip.dayCount}`}
            className="absolute left-3 top-3"
          />
        )}
      </Pressable>
      {nextDay && <NextDayShortcut day={nextDay} today={today} />}
    </View>
  );
}

function NextDayShortcut({ day, today }: { day: Day; today: string }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { units } = useSettings().settings;
  const title = formatDayTitle(day);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Day', { dayId: day.id, screen: 'Plan' })}
      className="mt-3 flex-row items-center gap-3 border-t border-border pt-3 active:opacity-70"
    >
      <View className="flex-1">
        <AppText variant="caption">{formatCountdown(day.date, today)}</AppText>
        <AppText weight="medium">
          {day.track ? `${title} · ${formatDistance(day.track.distanceM, units)}` : title}
        </AppText>
      </View>
      <View className="h-11 w-14 items-center justify-center rounded-2xl bg-buttonPrimary">
        <Icon name="arrow-forward" size={22} color="white" />
      </View>
    </Pressable>
  );
}
