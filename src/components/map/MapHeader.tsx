import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HelpButton } from '@/components/itinerary/HelpButton';
import { GuidanceBanner } from '@/components/map/GuidanceBanner';
import { MapPill } from '@/components/map/MapPill';
import { MapStatus } from '@/components/map/MapStatus';
import { IconButton } from '@/components/ui/IconButton';
import { scrims } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { useIsBatteryLow } from '@/hooks/useIsBatteryLow';
import { useLiveMap } from '@/hooks/useLiveMap';
import { useLocationAccess } from '@/hooks/useLocationAccess';

const BATTERY_WARNING = 'Battery low – consider a power bank';
const SCRIM_FADE_HEIGHT = 24;

export function MapHeader(): ReactNode {
  const insets = useSafeAreaInsets();
  const navigation = useDayNavigation();
  return (
    <View pointerEvents="box-none" style={{ paddingTop: insets.top }}>
      <LinearGradient
        pointerEvents="none"
        colors={scrims.light}
        style={[StyleSheet.absoluteFill, { height: insets.top + SCRIM_FADE_HEIGHT }]}
      />
      <View pointerEvents="box-none" className="gap-2.5 px-3 pt-2.5">
        <GuidanceBanner />
        <View pointerEvents="box-none" className="flex-row gap-1">
          <IconButton
            icon="chevron-back"
            label="Back"
            variant="floating"
            onPress={navigation.pop}
          />
          <View pointerEvents="box-none" className="flex-1 items-center justify-center gap-1">
            <BatteryWarning />
            <MapStatus />
            <GpsStatus />
          </View>
          <HelpButton variant="floating" />
        </View>
      </View>
    </View>
  );
}

function BatteryWarning(): ReactNode {
  const isLow = useIsBatteryLow();
  useAnnouncement(isLow ? BATTERY_WARNING : null);
  return isLow && <MapPill icon="battery-dead-outline" label={BATTERY_WARNING} tone="warning" />;
}

/** During a session the guidance banner gives this status. */
function GpsStatus(): ReactNode {
  const { isSearching, guidance } = useLiveMap();
  const { access } = useLocationAccess();
  if (!isSearching || guidance || access !== 'granted') return null;
  return <MapPill icon="locate-outline" label="Searching for GPS" tone="neutral" />;
}
