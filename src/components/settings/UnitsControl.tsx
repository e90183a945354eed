import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { playHaptic } from '@/components/ui/playHaptic';
import type { Units } from '@/domain/models';
import { useSettings } from '@/hooks/useSettings';

const OPTIONS: { units: Units; label: string }[] = [
  { units: 'km', label: 'Kilometres' },
  { units: 'mi', label: 'Miles' },
];

export function UnitsControl(): ReactNode {
  const { settings, updateSettings } = useSettings();

  function selectUnits(units: Units): void {
    playHaptic('selection');
    updateSettings({ units });
  }

  return (
    <View role="radiogroup" aria-label="Units" className="my-2 flex-row rounded-xl bg-surface">
      {OPTIONS.map(({ units, label }) => {
        const isSelected = units === settings.units;
        return (
          <Pressable
            key={units}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => selectUnits(units)}
            className="p-1 active:opacity-60"
          >
            <View
              className={clsx(
                'min-h-9 min-w-12 items-center justify-center rounded-lg px-2',
                isSelected ? 'bg-primary' : 'bg-surface',
              )}
            >
              <AppText
                weight="medium"
                color={isSelected ? 'white' : 'textSecondary'}
                maxFontSizeMultiplier={1.4}
              >
                {units}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
