import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Poi } from '@/domain/models';

type LayerName = Poi['kind'] | 'arrows';
type LayerVisibility = Record<LayerName, boolean>;

export const ALL_LAYERS: LayerVisibility = {
  poi: true,
  service: true,
  accommodation: true,
  arrows: true,
};

const LAYER_ROWS: { name: LayerName; icon: IconName; title: string }[] = [
  { name: 'poi', icon: 'camera-outline', title: 'Points of interest' },
  { name: 'service', icon: 'storefront-outline', title: 'Services' },
  { name: 'accommodation', icon: 'bed-outline', title: 'Accommodation' },
  { name: 'arrows', icon: 'arrow-forward-circle-outline', title: 'Direction arrows' },
];

interface LayersSheetProps {
  isOpen: boolean;
  onClose(): void;
  layers: LayerVisibility;
  onChange(layers: LayerVisibility): void;
}

export function LayersSheet({ isOpen, onClose, layers, onChange }: LayersSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Show on the map">
      <View className="mt-1 gap-4">
        <RowGroup>
          {LAYER_ROWS.map(({ name, icon, title }) => (
            <SwitchRow
              key={name}
              icon={icon}
              title={title}
              value={layers[name]}
              onValueChange={(isVisible) => onChange({ ...layers, [name]: isVisible })}
            />
          ))}
        </RowGroup>
        <Button label="Done" onPress={onClose} />
      </View>
    </Sheet>
  );
}
