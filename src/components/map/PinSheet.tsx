import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatRouteOffset } from '@/components/map/formatRouteOffset';
import { LANDMARK_STYLES } from '@/components/map/LandmarkIcon';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Photo } from '@/components/ui/Photo';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import type { Landmark } from '@/domain/guidance/landmarks';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { useExternalActions } from '@/hooks/useExternalActions';
import { useSettings } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/formatUnits';

const PHOTO_HEIGHT_RATIO = 0.21;

interface PinSheetProps {
  pin: Landmark;
  onClose(): void;
}

export function PinSheet({ pin, onClose }: PinSheetProps): ReactNode {
  const navigation = useDayNavigation();
  const { height } = useWindowDimensions();
  const { units } = useSettings().settings;
  const { openMaps } = useExternalActions();

  const destination = { name: pin.name, address: null, coordinates: pin.coordinates };
  const [{ alongM, offsetM }] = pin.passes;
  const position = `At ${formatDistance(alongM, units)}`;
  const offset = formatRouteOffset(offsetM, units);

  function showDirections(): void {
    onClose();
    navigation.navigate('Map', { destination });
  }

  return (
    <Sheet isOpen onClose={onClose}>
      <View style={{ height: height * PHOTO_HEIGHT_RATIO }}>
        <Photo imageUrl={pin.imageUrl} className="flex-1 rounded-xl" />
      </View>
      <View className="mt-4 flex-row flex-wrap items-center gap-2">
        <Pill
          label={LANDMARK_STYLES[pin.kind].label}
          tone={pin.kind === 'accommodation' ? 'warning' : 'primary'}
        />
        <AppText variant="caption">
          {offset ? `${position}, ${offset}` : `${position} of the route`}
        </AppText>
      </View>
      <AppText role="heading" variant="sectionTitle" className="mt-2">
        {pin.name}
      </AppText>
      {pin.description !== '' && (
        <AppText color="textSecondary" className="mt-1">
          {pin.description}
        </AppText>
      )}
      <View className="mt-5 flex-row flex-wrap gap-2">
        <Button label="Directions" icon="navigate" className="grow" onPress={showDirections} />
        <Button
          label="Open in Maps"
          variant="secondary"
          className="grow"
          onPress={() => openMaps(destination)}
        />
      </View>
    </Sheet>
  );
}
