import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadError } from '@/components/ui/LoadError';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

interface ScreenFallbackProps {
  /** What the screen shows, as in "This trip is no longer here". */
  subject: string;
  /** The queries that the screen needs. When all have succeeded, the subject does not exist. */
  queries: { status: 'pending' | 'error' | 'success' }[];
}

/** A whole screen in its loading, read error or not found state. */
export function ScreenFallback({ subject, queries }: ScreenFallbackProps): ReactNode {
  const navigation = useNavigation();
  const isError = queries.some(({ status }) => status === 'error');
  const isPending = !isError && queries.some(({ status }) => status === 'pending');

  return (
    <>
      <ScreenHeader title="" onBack={navigation.goBack} />
      <ScrollBody>
        {isError && <LoadError title={`We couldn’t open this ${subject}`} />}
        {isPending && (
          <SkeletonGroup label={`Loading ${subject}`} className="gap-4">
            <Skeleton className="h-56 rounded-2xl" />
            <Skeleton className="h-6 w-3/4 rounded-lg" />
            <Skeleton className="h-4 w-1/2 rounded-lg" />
            <Skeleton className="mt-2 h-24 rounded-2xl" />
          </SkeletonGroup>
        )}
        {!isError && !isPending && (
          <EmptyState
            title={`This ${subject} is no longer here`}
            message="It has been removed from your account."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </ScrollBody>
    </>
  );
}
