import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import type { DaySession } from '@/domain/models';
import { getLocalDate } from '@/domain/tripStatus';
import { useDayContext } from '@/hooks/useDayContext';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { useDaySessions } from '@/hooks/useDaySessions';
import { useRating } from '@/hooks/useRating';
import { useSettings } from '@/hooks/useSettings';
import { formatClockTime, formatDayDate, formatDuration } from '@/utils/formatDates';
import { formatCount, formatDistance } from '@/utils/formatUnits';

/** The day's finished sessions. Each opens its summary. */
export function RecordedSessions(): ReactNode {
  const { day } = useDayContext();
  const { data: sessions, isError, refetch } = useDaySessions(day.id);

  if (isError) {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="danger"
        message="We couldn’t load your recordings."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  if (!sessions?.length) return null;
  return (
    <View className="gap-2">
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
    </View>
  );
}

function SessionRow({ session }: { session: DaySession }): ReactNode {
  const { timeZone } = useDayContext().trip;
  const navigation = useDayNavigation();
  const { units } = useSettings().settings;
  const rating = useRating(session.id).data;

  const figures = `${formatDistance(session.distanceM, units)} in ${formatDuration(session.movingSec / 60)}`;
  const startDate = formatDayDate(getLocalDate(timeZone, session.startedAt));
  const startTime = `${startDate}, ${formatClockTime(session.startedAt, timeZone)}`;
  const ratingText = rating ? formatCount(rating.stars, 'star') : 'not rated';

  return (
    <Pressable
      role="button"
      aria-label={`Day summary: ${figures}, ${startTime}, ${ratingText}`}
      onPress={() => navigation.navigate('DaySummary', { sessionId: session.id })}
      className="flex-row items-center gap-3 rounded-2xl bg-primarySurface p-3 active:opacity-70"
    >
      <View className="h-9 w-9 items-center justify-center rounded-full bg-primary">
        <Icon name="checkmark" color="white" />
      </View>
      <View className="flex-1">
        <AppText weight="medium" color="textHeading">
          {figures}
        </AppText>
        <AppText variant="caption">{startTime}</AppText>
      </View>
      <View className="flex-row items-center gap-1">
        {rating && <Icon name="star" size={15} color="star" />}
        <AppText variant="caption" weight="medium" color="primary">
          {rating ? rating.stars : 'Rate'}
        </AppText>
        <Icon name="chevron-forward" size={16} color="primary" />
      </View>
    </Pressable>
  );
}
