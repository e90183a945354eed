import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { CameraTarget } from '@/components/map/CameraController';
import { PromptSheet } from '@/components/map/PromptSheet';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { usePermissionPrompts } from '@/hooks/usePermissionPrompts';
import { usePrompt } from '@/hooks/usePrompt';

interface MapControlsProps {
  target: CameraTarget;
  onTargetChange(target: CameraTarget): void;
  onOpenLayers(): void;
}

/** Fills the space between the panels. The buttons wrap into more columns when it is short. */
export function MapControls({ target, onTargetChange, onOpenLayers }: MapControlsProps): ReactNode {
  const [prompt, showPrompt] = usePrompt();
  const { requireLocation } = usePermissionPrompts(showPrompt);
  const recenter = useAction(async () => {
    onTargetChange({ kind: (await requireLocation()) ? 'traveller' : 'route' });
  }, 'We couldn’t find your position. Try again.');
  const isFollowing = target.kind === 'traveller';
  // On a compact screen a third button would cover the marker.
  const hasRecenterButton = !useIsCompactScreen() || !isFollowing;

  return (
    <View pointerEvents="box-none" className="min-h-[60px] flex-1">
      <Attribution />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-3 bottom-2.5 top-1.5 flex-col-reverse flex-wrap-reverse content-start gap-2"
      >
        {hasRecenterButton && (
          <IconButton
            icon={isFollowing ? 'navigate' : 'locate'}
            label="Recenter"
            variant="floating"
            color={isFollowing ? 'track' : 'textHeading'}
            isSelected={isFollowing}
            onPress={recenter.run}
          />
        )}
        <IconButton
          icon="layers-outline"
          label="Map layers"
          variant="floating"
          onPress={onOpenLayers}
        />
        {target.kind !== 'route' && (
          <IconButton
            icon="scan-outline"
            label="Show whole route"
            variant="floating"
            onPress={() => onTargetChange({ kind: 'route' })}
          />
        )}
      </View>
      <PromptSheet prompt={prompt} />
    </View>
  );
}

function Attribution(): ReactNode {
  const navigation = useDayNavigation();
  const isCompact = useIsCompactScreen();
  return (
    <Pressable
      role="link"
      accessibilityHint="Opens the map credits"
      onPress={() => navigation.navigate('About')}
      className="absolute bottom-0 left-3 min-h-11 justify-end pb-2.5 active:opacity-70"
    >
      <View className="rounded-lg bg-white/90 px-1.5">
        <AppText variant="footnote" color="textPrimary" maxFontSizeMultiplier={1.1}>
          {isCompact ? '© OpenStreetMap' : '© OpenStreetMap contributors'}
        </AppText>
      </View>
    </Pressable>
  );
}
