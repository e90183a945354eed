import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconRow, type IconRowProps } from '@/components/ui/IconRow';

interface ButtonRowProps extends Omit<IconRowProps, 'trailing'> {
  onPress(): void;
  trailingIcon?: IconName;
}

export function ButtonRow({ onPress, trailingIcon, ...rowProps }: ButtonRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={() => onPress()}
      className="active:opacity-60"
    >
      <IconRow
        {...rowProps}
        trailing={trailingIcon && <Icon name={trailingIcon} size={18} color="outline" />}
      />
    </Pressable>
  );
}
