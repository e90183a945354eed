import type { ColorName } from '@/constants/theme';

/** Background classes, each with a foreground colour of at least 4.5:1 contrast. */
export const TONES = {
  neutral: { background: 'bg-surface', color: 'textSecondary' },
  primary: { background: 'bg-primarySurface', color: 'primary' },
  accent: { background: 'bg-accent', color: 'textHeading' },
  success: { background: 'bg-successSurface', color: 'success' },
  warning: { background: 'bg-warningSurface', color: 'warning' },
  danger: { background: 'bg-dangerSurface', color: 'danger' },
} satisfies Record<string, { background: string; color: ColorName }>;

export type Tone = keyof typeof TONES;
