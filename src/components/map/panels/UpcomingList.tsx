import type { ReactNode } from 'react';
import { FlatList, Pressable, View } from 'react-native';

import { formatRouteOffset } from '@/components/map/formatRouteOffset';
import { LANDMARK_STYLES, LandmarkIcon } from '@/components/map/LandmarkIcon';
import { AppText } from '@/components/ui/AppText';
import {
  type Landmark,
  listUpcomingLandmarks,
  type UpcomingLandmark,
} from '@/domain/guidance/landmarks';
import { useSettings } from '@/hooks/useSettings';
import { formatShortDistance } from '@/utils/formatUnits';

interface UpcomingListProps {
  landmarks: Landmark[];
  progressM: number;
  /** Scrolls with the list, above its heading. */
  header: ReactNode;
  onSelect(landmark: Landmark): void;
}

export function UpcomingList({
  landmarks,
  progressM,
  header,
  onSelect,
}: UpcomingListProps): ReactNode {
  return (
    <View className="mt-3 flex-1 border-y border-border">
      <FlatList
        data={listUpcomingLandmarks(landmarks, progressM)}
        renderItem={({ item }) => <UpcomingRow landmark={item} onPress={() => onSelect(item)} />}
        ListHeaderComponent={
          <>
            {header}
            <AppText role="heading" variant="listTitle" className="pb-1 pt-3">
              What’s ahead
            </AppText>
          </>
        }
        ListEmptyComponent={
          <AppText color="textSecondary">
            No more turns or stops. Follow the blue line to the end.
          </AppText>
        }
      />
    </View>
  );
}

function UpcomingRow({
  landmark,
  onPress,
}: {
  landmark: UpcomingLandmark;
  onPress(): void;
}): ReactNode {
  const { units } = useSettings().settings;
  const { kind, name, isBooked } = landmark;
  const distance = formatShortDistance(landmark.distanceM, units);
  const details = [
    isBooked ? 'Tonight' : LANDMARK_STYLES[kind].label,
    formatRouteOffset(landmark.offsetM, units),
  ]
    .filter(Boolean)
    .join(' · ');
  const isTurn = kind === 'direction';

  return (
    <Pressable
      role="button"
      aria-label={`In ${distance}: ${name}`}
      accessibilityHint={details}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2.5 py-1.5 active:opacity-60"
    >
      <LandmarkIcon kind={kind} isBooked={isBooked} />
      <View className="flex-1">
        <AppText weight={isTurn ? 'regular' : 'medium'}>{name}</AppText>
        {!isTurn && <AppText variant="caption">{details}</AppText>}
      </View>
      <AppText variant="caption" weight="medium" color="textPrimary">
        {distance}
      </AppText>
    </Pressable>
  );
}
