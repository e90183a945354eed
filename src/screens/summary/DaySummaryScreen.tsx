import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { GpxExportRow } from '@/components/summary/GpxExportRow';
import { RatingStatus } from '@/components/summary/RatingStatus';
import { StarRating } from '@/components/summary/StarRating';
import { SummaryCard } from '@/components/summary/SummaryCard';
import { UnsavedRatingSheet } from '@/components/summary/UnsavedRatingSheet';
import { ACTIVITIES } from '@/components/trips/activities';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormBody } from '@/components/ui/FormBody';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenFallback } from '@/components/ui/ScreenFallback';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { showToast } from '@/components/ui/showToast';
import { TextField } from '@/components/ui/TextField';
import type { RouteRating } from '@/domain/models';
import { getLocalDate } from '@/domain/tripStatus';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useRating } from '@/hooks/useRating';
import { useRatingForm } from '@/hooks/useRatingForm';
import { useServices } from '@/hooks/useServices';
import { type SessionDetails, useSessionDetails } from '@/hooks/useSessionDetails';
import type { RootNavigation, RootScreenProps } from '@/navigation/types';
import { deleteSession } from '@/services/deleteSession';
import { formatDayPosition, formatDayTitle } from '@/utils/formatDay';

const MAX_COMMENT_LENGTH = 500;

export function DaySummaryScreen({ route }: RootScreenProps<'DaySummary'>): ReactNode {
  const { details, queries } = useSessionDetails(route.params.sessionId);
  const ratingQuery = useRating(route.params.sessionId);
  if (!details || ratingQuery.data === undefined) {
    return <ScreenFallback subject="recording" queries={[...queries, ratingQuery]} />;
  }
  return <DaySummary {...details} rating={ratingQuery.data} />;
}

interface DaySummaryProps extends SessionDetails {
  rating: RouteRating | null;
}

function DaySummary({ session, points, day, trip, rating }: DaySummaryProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const services = useServices();
  const isToday = day.date === getLocalDate(trip.timeZone, useNow());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const deletion = useAction(async () => {
    await deleteSession(services, session.id);
    showToast('success', 'Recording deleted');
    navigation.goBack();
  }, 'We couldn’t delete this recording. Try again.');

  const form = useRatingForm(session, rating, { isEnabled: !deletion.isRunning });
  const ratingState = form.isDirty ? 'unsaved' : rating?.syncState;

  return (
    <>
      <ScreenHeader
        overline={formatDayPosition(day, trip.dayCount)}
        title={points.length > 0 ? ACTIVITIES[trip.activity].summaryTitle : 'Route finished'}
        trailing={
          <IconButton
            icon="trash-outline"
            label="Delete recording"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        }
      />
      <FormBody
        footer={
          <>
            <Button
              label="Share"
              icon="share-outline"
              variant="secondary"
              onPress={() => navigation.navigate('Share', { sessionId: session.id })}
              className="flex-1"
            />
            <Button label="Done" onPress={navigation.goBack} className="flex-1" />
          </>
        }
      >
        <View className="gap-2">
          <SummaryCard title={formatDayTitle(day)} session={session} points={points} />
          {points.length === 0 && (
            <Notice
              icon="locate-outline"
              message="No GPS positions were recorded, so there is no path to show."
            />
          )}
        </View>
        <View className="gap-2.5">
          <AppText role="heading" variant="sectionTitle">
            {isToday ? 'How was today’s route?' : 'How was this route?'}
          </AppText>
          <Controller
            control={form.control}
            name="stars"
            render={({ field }) => <StarRating value={field.value} onChange={field.onChange} />}
          />
          <TextField
            control={form.control}
            name="comment"
            label="Comment (optional)"
            multiline
            maxLength={MAX_COMMENT_LENGTH}
          />
          {ratingState && <RatingStatus state={ratingState} />}
        </View>
        {points.length > 0 && <GpxExportRow day={day} points={points} />}
      </FormBody>
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        title="Delete this recording?"
        message="Its path, figures and your rating will be deleted. This can’t be undone."
        confirmLabel="Delete"
        onConfirm={deletion.run}
        isBusy={deletion.isRunning}
        isDestructive
      />
      {form.blockedExit && (
        <UnsavedRatingSheet blockedExit={form.blockedExit} onClose={form.cancelExit} />
      )}
    </>
  );
}
