import type { Config } from 'tailwindcss';

import { colors } from './src/constants/theme';

export default {
  darkMode: 'class',
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no type declarations.
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors,
      borderRadius: { panel: '20px', sheet: '25px' },
    },
  },
} satisfies Config;
