import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { LANDMARK_STYLES, LandmarkIcon } from '@/components/map/LandmarkIcon';
import { Z_INDEXES } from '@/components/map/layers/zIndexes';
import type { Landmark } from '@/domain/guidance/landmarks';
import { useServices } from '@/hooks/useServices';

const TOUCH_TARGET_SIZE = 44;

interface PinLayerProps {
  pins: Landmark[];
  onSelect(pin: Landmark): void;
}

export const PinLayer = memo(function PinLayer({ pins, onSelect }: PinLayerProps): ReactNode {
  const { Marker } = useServices().device.map;
  return pins.map((pin) => (
    <Marker
      key={pin.id}
      coordinates={pin.coordinates}
      size={TOUCH_TARGET_SIZE}
      zIndex={pin.isBooked ? Z_INDEXES.accommodation : Z_INDEXES.pin}
      accessibilityLabel={`${LANDMARK_STYLES[pin.kind].label}: ${pin.name}`}
      onPress={() => onSelect(pin)}
      testID={`${pin.kind}-pin`}
    >
      <View className="h-11 w-11 items-center justify-center">
        <LandmarkIcon kind={pin.kind} isBooked={pin.isBooked} />
      </View>
    </Marker>
  ));
});
