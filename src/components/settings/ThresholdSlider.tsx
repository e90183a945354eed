import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { clamp } from '@/domain/numeric';
import { useSettings } from '@/hooks/useSettings';
import { formatShortDistance } from '@/utils/formatUnits';

const LABEL = 'Distance from the route';
const MIN_THRESHOLD_M = 25;
const MAX_THRESHOLD_M = 200;
const STEP_M = 5;

/** Sets the off-route distance. A drag is saved when the finger lifts. */
export function ThresholdSlider(): ReactNode {
  const { settings, updateSettings } = useSettings();
  const [draggedValueM, setDraggedValueM] = useState<number | null>(null);
  const formatValue = (metres: number): string => formatShortDistance(metres, settings.units);
  const valueText = formatValue(draggedValueM ?? settings.offRouteThresholdM);

  function saveThreshold(valueM: number): void {
    updateSettings({
      offRouteThresholdM: clamp(Math.round(valueM), MIN_THRESHOLD_M, MAX_THRESHOLD_M),
    });
    setDraggedValueM(null);
  }

  function stepThreshold({ nativeEvent }: AccessibilityActionEvent): void {
    saveThreshold(
      settings.offRouteThresholdM + (nativeEvent.actionName === 'increment' ? STEP_M : -STEP_M),
    );
  }

  return (
    // A screen reader's adjustment does not fire `onSlidingComplete`, so the container handles it.
    <View
      accessible
      role="slider"
      aria-label={LABEL}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={stepThreshold}
      className="pb-3 pl-[50px] pr-4"
    >
      <View className="flex-row gap-3">
        <AppText variant="caption" className="flex-1">
          {LABEL}
        </AppText>
        <AppText variant="caption" weight="semibold" color="textHeading">
          {valueText}
        </AppText>
      </View>
      <View aria-hidden>
        <Slider
          value={settings.offRouteThresholdM}
          minimumValue={MIN_THRESHOLD_M}
          maximumValue={MAX_THRESHOLD_M}
          step={STEP_M}
          tapToSeek
          onValueChange={setDraggedValueM}
          onSlidingComplete={saveThreshold}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={Platform.OS === 'ios' ? undefined : colors.primary}
          style={{ height: 44 }}
        />
      </View>
      <View pointerEvents="none" className="-mt-1.5 flex-row justify-between">
        <AppText variant="footnote">{formatValue(MIN_THRESHOLD_M)}</AppText>
        <AppText variant="footnote">{formatValue(MAX_THRESHOLD_M)}</AppText>
      </View>
    </View>
  );
}
