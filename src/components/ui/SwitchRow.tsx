import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { IconRow, type IconRowProps } from '@/components/ui/IconRow';
import { playHaptic } from '@/components/ui/playHaptic';
import { colors } from '@/constants/theme';

const TRACK_COLORS = { false: colors.borderStrong, true: colors.primary };

interface SwitchRowProps extends Pick<IconRowProps, 'icon' | 'title' | 'description'> {
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  function toggleValue(): void {
    playHaptic('selection');
    onValueChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      onPress={toggleValue}
      className="active:opacity-60"
    >
      <IconRow
        {...rowProps}
        trailing={
          <View aria-hidden pointerEvents="none">
            <Switch
              value={value}
              trackColor={TRACK_COLORS}
              thumbColor={colors.white}
              ios_backgroundColor={TRACK_COLORS.false}
            />
          </View>
        }
      />
    </Pressable>
  );
}
