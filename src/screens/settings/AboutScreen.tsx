import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconRow } from '@/components/ui/IconRow';
import { Landscape } from '@/components/ui/Landscape';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/types';

const MAP_LICENCE_URL = 'https://www.openstreetmap.org/copyright';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  const { linking } = useServices().device;
  const licenceLink = useAction(
    () => linking.openWebPage(MAP_LICENCE_URL),
    'We couldn’t open the page.',
  );
  const version = Constants.expoConfig?.version;

  return (
    <>
      <ScreenHeader title="About" onBack={navigation.goBack} />
      <ScrollBody>
        <View className="overflow-hidden rounded-2xl bg-primary">
          <View className="aspect-[16/9]">
            <Landscape />
          </View>
          <View className="flex-row flex-wrap items-center gap-x-3 p-4">
            <BrandMark size={28} color="white" />
            <AppText variant="sectionTitle" color="white" className="grow">
              Daymark
            </AppText>
            {version && (
              <AppText variant="caption" color="primarySurface">{`Version ${version}`}</AppText>
            )}
          </View>
        </View>
        <RowGroup title="Credits">
          <ButtonRow
            icon="map-outline"
            title="© OpenStreetMap contributors"
            description="Map data, under the Open Database Licence"
            trailingIcon="open-outline"
            onPress={licenceLink.run}
          />
          <IconRow
            icon="analytics-outline"
            title="Relief and contours"
            description="Open elevation data, such as SRTM from NASA and the USGS"
          />
          <IconRow
            icon="text-outline"
            title="Type and icons"
            description="Onest and Fira Sans (SIL Open Font Licence), Ionicons (MIT)"
          />
        </RowGroup>
        <RowGroup title="Your privacy">
          <IconRow
            icon="shield-checkmark-outline"
            title="Your recorded routes stay on this phone"
            description="Your tour operator receives your ratings and settings. Crash reports never include your position."
          />
        </RowGroup>
      </ScrollBody>
    </>
  );
}
