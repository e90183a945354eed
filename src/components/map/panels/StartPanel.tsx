import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MapPanel } from '@/components/map/panels/MapPanel';
import { PromptSheet } from '@/components/map/PromptSheet';
import { formatTrackFigures } from '@/components/route/formatTrackFigures';
import { ProfileSparkline } from '@/components/route/ProfileSparkline';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Track } from '@/domain/models';
import { useDayContext } from '@/hooks/useDayContext';
import { useSettings } from '@/hooks/useSettings';
import { useStartRoute } from '@/hooks/useStartRoute';
import { formatDayTitle } from '@/utils/formatDay';

const NARROW_SCREEN_WIDTH = 360;

export function StartPanel({ track }: { track: Track }): ReactNode {
  const { day } = useDayContext();
  const { units } = useSettings().settings;
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const removedNotice = (
    <Notice
      icon="archive-outline"
      message="This day is no longer in your booking."
      className="flex-1"
    />
  );

  return (
    <MapPanel actions={day.isRemoved ? removedNotice : <StartButton />}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText role="heading" variant="listTitle" numberOfLines={2}>
            {formatDayTitle(day)}
          </AppText>
          <AppText variant="caption">{formatTrackFigures(track, units)}</AppText>
        </View>
        <ProfileSparkline profile={track.profile} width={isNarrow ? 52 : 88} height={36} />
      </View>
    </MapPanel>
  );
}

function StartButton(): ReactNode {
  const { startRoute, isStarting, prompt } = useStartRoute();
  return (
    <>
      <Button
        label="Start route"
        icon="navigate"
        variant="brand"
        isBusy={isStarting}
        className="flex-1"
        onPress={startRoute}
      />
      <PromptSheet prompt={prompt} />
    </>
  );
}
