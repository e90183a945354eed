import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { GradingBadge } from '@/components/route/GradingBadge';
import { ProfileSparkline } from '@/components/route/ProfileSparkline';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Day } from '@/domain/models';
import { useSettings } from '@/hooks/useSettings';
import { formatDayDate } from '@/utils/formatDates';
import { formatDayTitle } from '@/utils/formatDay';
import { formatDistance } from '@/utils/formatUnits';

const SPARKLINE_WIDTH_RATIO = 0.15;

interface DayStatus {
  day: Day;
  isToday: boolean;
  isCompleted: boolean;
  isInProgress: boolean;
}

export function DayRow({ onPress, ...status }: DayStatus & { onPress(): void }): ReactNode {
  const { day, isToday, isCompleted } = status;
  const { units } = useSettings().settings;
  const { width, fontScale } = useWindowDimensions();
  const statusLabel = getStatusLabel(status);

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-border py-3.5 active:opacity-60"
    >
      <View
        aria-label={`Day ${day.dayNumber}`}
        className={clsx(
          'h-11 w-11 items-center justify-center rounded-xl',
          isToday && 'bg-primary',
          !isToday && (isCompleted ? 'bg-successSurface' : 'bg-surface'),
        )}
      >
        {isCompleted ? (
          <Icon name="checkmark" size={22} color={isToday ? 'white' : 'success'} />
        ) : (
          <AppText weight="semibold" color={isToday ? 'white' : 'textHeading'}>
            {day.dayNumber}
          </AppText>
        )}
      </View>
      <View className="flex-1">
        <AppText variant="caption">
          {formatDayDate(day.date)}
          {statusLabel && ' · '}
          <AppText variant="caption" weight="semibold" color="primary">
            {statusLabel}
          </AppText>
        </AppText>
        <AppText variant="listTitle">{formatDayTitle(day)}</AppText>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <AppText variant="caption">
            {day.track ? formatDistance(day.track.distanceM, units) : 'No route'}
          </AppText>
          {day.track && <GradingBadge grading={day.track.grading} />}
        </View>
      </View>
      {day.track && (
        <ProfileSparkline
          profile={day.track.profile}
          width={(width * SPARKLINE_WIDTH_RATIO) / fontScale}
          height={32}
        />
      )}
    </Pressable>
  );
}

function getStatusLabel({ day, isToday, isCompleted, isInProgress }: DayStatus): string | null {
  if (isInProgress) return 'In progress';
  if (day.isRemoved) return 'No longer planned';
  if (isCompleted) return isToday ? 'Done today' : 'Done';
  return isToday ? 'Today' : null;
}
