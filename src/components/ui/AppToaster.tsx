import type { ReactNode } from 'react';
import { Toaster } from 'sonner-native';

import { Icon } from '@/components/ui/Icon';
import { colors, fontFamilies, typography } from '@/constants/theme';

const ICONS = {
  success: <Icon name="checkmark-circle" color="white" />,
  error: <Icon name="alert-circle" color="accent" />,
};

const TOAST_OPTIONS = {
  style: { backgroundColor: colors.buttonPrimary },
  titleStyle: {
    ...typography.body,
    fontFamily: fontFamilies.medium,
    fontWeight: 'normal',
    color: colors.white,
  },
} as const;

export function AppToaster(): ReactNode {
  return <Toaster theme="light" icons={ICONS} toastOptions={TOAST_OPTIONS} />;
}
