import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, colors, fontFamilies, typography } from '@/constants/theme';

type TextVariant = keyof typeof typography;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
}

/** Large type scales less than body text, as it does in the system's own apps. */
const VARIANT_DEFAULTS: Record<TextVariant, { color: ColorName; maxScale: number }> = {
  title: { color: 'textHeading', maxScale: 1.3 },
  heading: { color: 'textHeading', maxScale: 1.5 },
  statValue: { color: 'textHeading', maxScale: 1.5 },
  sectionTitle: { color: 'textHeading', maxScale: 1.6 },
  listTitle: { color: 'textHeading', maxScale: 1.8 },
  button: { color: 'textHeading', maxScale: 1.8 },
  body: { color: 'textPrimary', maxScale: 2 },
  caption: { color: 'textSecondary', maxScale: 2 },
  footnote: { color: 'textSecondary', maxScale: 2 },
};

export function AppText({
  variant = 'body',
  color,
  weight,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const defaults = VARIANT_DEFAULTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={defaults.maxScale}
      style={[
        typography[variant],
        { color: colors[color ?? defaults.color] },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
