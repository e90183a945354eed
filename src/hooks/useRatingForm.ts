import { zodResolver } from '@hookform/resolvers/zod';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { zRatingInput } from '@/api/generated/zod.gen';
import { showToast } from '@/components/ui/showToast';
import type { DaySession, RouteRating } from '@/domain/models';
import { useServices } from '@/hooks/useServices';
import { saveRating } from '@/services/ratings';

const ratingSchema = zRatingInput.pick({ stars: true, comment: true }).required();

type RatingValues = Pick<RouteRating, 'stars' | 'comment'>;

export interface BlockedExit {
  reason: 'noStars' | 'saveFailed';
  /** Leaves the screen without the rating. */
  discardRating(): void;
}

interface RatingForm {
  control: Control<RatingValues>;
  isDirty: boolean;
  /** Set when the traveller tried to leave with a rating that could not be saved. */
  blockedExit: BlockedExit | null;
  cancelExit(): void;
}

/** A rating form that saves itself when the traveller leaves the screen or the app. */
export function useRatingForm(
  session: DaySession,
  rating: RouteRating | null,
  { isEnabled }: { isEnabled: boolean },
): RatingForm {
  const services = useServices();
  const { crashReporting, lifecycle } = services.device;
  const navigation = useNavigation();
  const [blockedExit, setBlockedExit] = useState<BlockedExit | null>(null);
  const { control, handleSubmit, reset, formState } = useForm<RatingValues>({
    resolver: zodResolver(ratingSchema),
    defaultValues: { stars: rating?.stars ?? 0, comment: rating?.comment ?? '' },
  });
  const isDirty = formState.isDirty && isEnabled;

  async function saveValues(values: RatingValues): Promise<void> {
    await saveRating(services, session, { ...values, comment: values.comment.trim() });
    reset(values, { keepValues: true });
  }

  function blockExit(reason: BlockedExit['reason'], action: NavigationAction): void {
    setBlockedExit({
      reason,
      discardRating() {
        setBlockedExit(null);
        navigation.dispatch(action);
      },
    });
  }

  usePreventRemove(isDirty, ({ data: { action } }) => {
    handleSubmit(
      async (values) => {
        await saveValues(values);
        showToast('success', 'Rating saved. Thank you.');
        navigation.dispatch(action);
      },
      () => blockExit('noStars', action),
    )().catch((error: unknown) => {
      crashReporting.reportError(error);
      blockExit('saveFailed', action);
    });
  });

  // The system can kill a backgrounded app without notice.
  const saveInBackground = useEffectEvent((isForeground: boolean) => {
    if (!isForeground && isDirty) handleSubmit(saveValues)().catch(crashReporting.reportError);
  });
  useEffect(
    () => lifecycle.watchForeground((isForeground) => saveInBackground(isForeground)),
    [lifecycle],
  );

  return { control, isDirty, blockedExit, cancelExit: () => setBlockedExit(null) };
}
