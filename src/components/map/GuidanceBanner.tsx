import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { type BannerTone, describeBanner } from '@/components/map/describeBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { playHaptic } from '@/components/ui/playHaptic';
import { type ColorName, shadows } from '@/constants/theme';
import type { Guidance } from '@/domain/guidance/guidance';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useExternalActions } from '@/hooks/useExternalActions';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLiveMap } from '@/hooks/useLiveMap';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';

/** The banner cannot scroll, so its text is limited to leave room for the map and its controls. */
const MAX_FONT_SCALE = 1.3;

const TONES: Record<BannerTone, { background: string; title: ColorName; message: ColorName }> = {
  guidance: { background: 'bg-primary', title: 'white', message: 'white' },
  danger: { background: 'bg-danger', title: 'white', message: 'white' },
  caution: { background: 'bg-accent', title: 'textHeading', message: 'textHeading' },
  status: { background: 'bg-background', title: 'textHeading', message: 'textSecondary' },
};

/** The one instruction that matters now. Renders nothing without a session. */
export function GuidanceBanner(): ReactNode {
  const { guidance, now } = useLiveMap();
  return guidance && <BannerCard guidance={guidance} now={now} />;
}

function BannerCard({ guidance, now }: { guidance: Guidance; now: number }): ReactNode {
  const { banner } = guidance;
  const { units, offRouteAlert } = useSettings().settings;
  const { icon, tone, title, message } = describeBanner(guidance, units, now);
  const toneColors = TONES[tone];
  const isCompact = useIsCompactScreen();

  // Distances change with every fix, so only the part without one is announced.
  useAnnouncement(banner.kind === 'turn' ? message : title);
  useEffect(() => {
    const isWrongTurn = banner.kind === 'offRoute' || banner.kind === 'wrongDirection';
    if (isWrongTurn && offRouteAlert) playHaptic('warning');
    if (banner.kind === 'atEnd') playHaptic('success');
  }, [banner.kind, offRouteAlert]);

  return (
    <View
      style={shadows.floating}
      className={clsx(
        'rounded-panel px-4',
        isCompact ? 'gap-1.5 py-2' : 'gap-2.5 py-3',
        toneColors.background,
      )}
    >
      <View accessible role="alert" className="flex-row items-center gap-3">
        {!isCompact && <Icon name={icon} size={30} color={toneColors.title} />}
        <View className="flex-1">
          <AppText
            variant="sectionTitle"
            color={toneColors.title}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            color={toneColors.message}
            numberOfLines={4}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {message}
          </AppText>
        </View>
      </View>
      {banner.kind === 'offRoute' && <DetourButton />}
      {banner.kind === 'searchingGps' && <LocationSettingsButton />}
    </View>
  );
}

function DetourButton(): ReactNode {
  const { tracking } = useServices();
  const startDetour = useAction(tracking.startDetour, 'We couldn’t silence the alert. Try again.');
  return (
    <Button
      label="I'm taking a detour"
      variant="white"
      size="compact"
      isBusy={startDetour.isRunning}
      onPress={startDetour.run}
    />
  );
}

/** Waiting for GPS is futile once location has been switched off or revoked during a session. */
function LocationSettingsButton(): ReactNode {
  const { access } = useLocationAccess();
  const { openSettings } = useExternalActions();
  if (access === undefined || access === 'granted') return null;
  return (
    <Button
      label="Turn on precise location"
      variant="secondary"
      size="compact"
      onPress={openSettings}
    />
  );
}
