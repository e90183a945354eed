import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type ColorName, colors } from '@/constants/theme';

const VARIANTS = {
  primary: { background: 'bg-buttonPrimary', color: 'white' },
  brand: { background: 'bg-primary', color: 'white' },
  secondary: { background: 'bg-surface', color: 'textHeading' },
  white: { background: 'bg-white', color: 'textHeading' },
  danger: { background: 'bg-dangerSurface', color: 'danger' },
  plain: { background: 'bg-transparent', color: 'textHeading' },
  link: { background: 'bg-transparent', color: 'primary' },
} satisfies Record<string, { background: string; color: ColorName }>;

export interface ButtonAction {
  label: string;
  onPress(): void;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const { background, color } = VARIANTS[variant];
  const isCompact = size === 'compact';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-xl px-3 py-2 active:opacity-70',
        isCompact ? 'min-h-11' : 'min-h-[52px]',
        isDisabled && 'opacity-50',
        background,
        className,
      )}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={isCompact ? 'body' : 'button'}
        weight="medium"
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
