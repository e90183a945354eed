import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { type ColorName, shadows } from '@/constants/theme';

const BACKGROUNDS = { surface: 'bg-surface', floating: 'bg-white', plain: 'bg-transparent' };

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** `floating` is for use over a photo or the map. */
  variant?: keyof typeof BACKGROUNDS;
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
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      hitSlop={4}
      style={variant === 'floating' ? shadows.floating : undefined}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
        BACKGROUNDS[variant],
        className,
      )}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
