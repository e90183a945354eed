import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import MapView from 'react-native-maps';

/** Google Maps can stay blank, our tiles included, if an installation's first map opens offline. */
export function MapPreloader(): ReactNode {
  if (Platform.OS !== 'android') return null;
  return (
    <View aria-hidden pointerEvents="none" className="absolute h-px w-px opacity-0">
      <MapView testID="map-preloader" style={{ flex: 1 }} />
    </View>
  );
}
