import type { Config } from 'tailwindcss';

import { colors, fontFamilies } from './src/constants/theme';

export default {
  darkMode: 'class',
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no type declarations.
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors,
      fontFamily: {
        onest: fontFamilies.regular,
        'onest-medium': fontFamilies.medium,
        'onest-semibold': fontFamilies.semibold,
      },
    },
  },
} satisfies Config;
