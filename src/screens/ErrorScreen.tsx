import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useOpenSession } from '@/hooks/useOpenSession';

interface ErrorScreenProps {
  onRetry(): void;
  /** Offered during a session, because `onRetry` reopens its map, which may be what failed. */
  onOpenTrips?(): void;
}

export function ErrorScreen({ onRetry, onOpenTrips }: ErrorScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const session = useOpenSession();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScrollBody>
        <EmptyState
          icon="alert"
          title="Something went wrong"
          message="Your trips and recorded days are safe on this phone."
        />
        <View className="gap-2">
          {session?.state === 'active' && (
            <Notice
              tone="primary"
              icon="navigate"
              message="Your route is still being recorded."
              className="mb-2"
            />
          )}
          <Button label="Try again" onPress={onRetry} />
          {session && onOpenTrips && (
            <Button label="Go to Trips" variant="secondary" onPress={onOpenTrips} />
          )}
        </View>
      </ScrollBody>
    </View>
  );
}
