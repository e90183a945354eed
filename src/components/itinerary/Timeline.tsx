import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { BookingCard } from '@/components/itinerary/BookingCard';
import { ItemFacts } from '@/components/itinerary/ItemFacts';
import { formatTrackFigures } from '@/components/route/formatTrackFigures';
import { ProfileSparkline } from '@/components/route/ProfileSparkline';
import { ACTIVITIES } from '@/components/trips/activities';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ItineraryItem, TrackSummary } from '@/domain/models';
import { useDayContext } from '@/hooks/useDayContext';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { useSettings } from '@/hooks/useSettings';

const SERVICE_ICONS = {
  accommodation: 'bed',
  transfer: 'bus-outline',
  luggage: 'briefcase-outline',
  hire: 'key-outline',
} satisfies Record<string, IconName>;

export function Timeline(): ReactNode {
  const { day } = useDayContext();
  const routeItem = day.items.find((item) => item.kind === 'activity');
  return (
    <View>
      {day.items.map((item, index) => (
        <TimelineEntry key={item.id} item={item} isLast={index === day.items.length - 1}>
          {item === routeItem && day.track && <RouteLink track={day.track} />}
          <ItemFacts item={item} />
          {item.details !== '' && <AppText variant="caption">{item.details}</AppText>}
          <BookingCard item={item} />
        </TimelineEntry>
      ))}
    </View>
  );
}

interface TimelineEntryProps {
  item: ItineraryItem;
  isLast: boolean;
  children: ReactNode;
}

function TimelineEntry({ item, isLast, children }: TimelineEntryProps): ReactNode {
  const { trip } = useDayContext();
  const isAccommodation = item.kind === 'accommodation';
  const icon = item.kind === 'activity' ? ACTIVITIES[trip.activity].icon : SERVICE_ICONS[item.kind];

  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View
          className={clsx(
            'h-9 w-9 items-center justify-center rounded-full',
            isAccommodation ? 'bg-accent' : 'bg-primarySurface',
          )}
        >
          <Icon name={icon} size={18} color={isAccommodation ? 'textHeading' : 'primary'} />
        </View>
        {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={clsx('flex-1 gap-1.5 pt-1.5', !isLast && 'pb-6')}>
        <View className="flex-row items-baseline gap-3">
          <AppText role="heading" variant="listTitle" className="flex-1">
            {item.title}
          </AppText>
          {item.time !== null && (
            <AppText variant="caption" className="max-w-[45%] text-right">
              {isAccommodation ? `Check-in ${item.time}` : item.time}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

function RouteLink({ track }: { track: TrackSummary }): ReactNode {
  const navigation = useDayNavigation();
  const figures = formatTrackFigures(track, useSettings().settings.units);
  return (
    <Pressable
      role="link"
      aria-label={`Route details: ${figures}`}
      hitSlop={8}
      onPress={() => navigation.navigate('Route')}
      className="min-h-7 flex-row items-center gap-2 active:opacity-60"
    >
      <AppText variant="caption" weight="medium" color="primary" className="flex-1">
        {figures}
      </AppText>
      <ProfileSparkline profile={track.profile} width={60} height={28} />
    </Pressable>
  );
}
