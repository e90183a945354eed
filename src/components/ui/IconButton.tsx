import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { type ColorName, shadows } from '@/constants/theme';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** `floating` is for use over a photo or the map. */
  variant?: 'surface' | 'floating';
  color?: ColorName;
  isSelected?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  isSelected,
  className,
}: IconButtonProps): ReactNode {
  const isFloating = variant === 'floating';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      hitSlop={4}
      style={isFloating ? shadows.floating : undefined}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
        isFloating ? 'bg-white' : 'bg-surface',
        className,
      )}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
