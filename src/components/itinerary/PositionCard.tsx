import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { Coordinates, Fix } from '@/domain/models';
import { useAction } from '@/hooks/useAction';
import { useCurrentFix } from '@/hooks/useCurrentFix';
import { useExternalActions } from '@/hooks/useExternalActions';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { formatAge } from '@/utils/formatDates';
import { formatShortDistance } from '@/utils/formatUnits';

const AGE_REFRESH_INTERVAL_MS = 10_000;

/** "42.55612° N, 1.53318° E": five decimals locate a point to about one metre. */
function formatCoordinates({ lat, lon }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(5)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

/** The current coordinates, to read out or copy. */
export function PositionCard({ isWatching }: { isWatching: boolean }): ReactNode {
  const fix = useCurrentFix(isWatching);
  return (
    <View className="rounded-2xl bg-primarySurface px-4 py-3">
      {fix ? <KnownPosition fix={fix} /> : <UnknownPosition />}
    </View>
  );
}

function KnownPosition({ fix }: { fix: Fix }): ReactNode {
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const { units } = useSettings().settings;
  const { copyText } = useExternalActions();
  const coordinates = formatCoordinates(fix);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <AppText variant="caption">{`Your position ${formatAge(fix.t, now)}`}</AppText>
        <AppText variant="sectionTitle">{coordinates}</AppText>
        {fix.accuracyM > 0 && (
          <AppText variant="caption">
            {`Accurate to about ${formatShortDistance(fix.accuracyM, units)}`}
          </AppText>
        )}
      </View>
      <IconButton
        icon="copy-outline"
        label="Copy coordinates"
        variant="floating"
        onPress={() => copyText(coordinates, 'Coordinates')}
      />
    </View>
  );
}

function UnknownPosition(): ReactNode {
  const { access, requestAccess } = useLocationAccess();
  const { openSettings } = useExternalActions();
  const allowLocation = useAction(requestAccess, 'We couldn’t ask for your location. Try again.');
  const isSearching = access === undefined || access === 'granted';
  const action =
    access === 'undetermined'
      ? { label: 'Allow location', onPress: allowLocation.run }
      : { label: 'Open settings', onPress: openSettings };

  return (
    <View className="gap-0.5">
      <AppText variant="caption">Your position</AppText>
      <AppText variant="listTitle">
        {isSearching ? 'Searching for GPS' : 'Precise location is off'}
      </AppText>
      <AppText variant="caption">
        {isSearching
          ? 'It’s quickest under open sky.'
          : 'Turn it on to get coordinates you can read out.'}
      </AppText>
      {!isSearching && <Button {...action} variant="white" size="compact" className="mb-1 mt-2" />}
    </View>
  );
}
