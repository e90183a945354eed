import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/hooks/useServices';

/** The state of a screen whose local data could not be read. Retrying reruns the active queries. */
export function LoadError({ title }: { title: string }): ReactNode {
  const { queryClient } = useServices();
  return (
    <EmptyState
      icon="alert"
      title={title}
      message="Something went wrong on this phone. Nothing has been lost."
      action={{
        label: 'Try again',
        onPress: () => void queryClient.refetchQueries({ type: 'active' }),
      }}
    />
  );
}
