/** Design tokens, shared by Tailwind classes, SVG drawings and the map. See LOOK.md. */
export const colors = {
  primary: '#274b46',
  primaryMuted: '#376a63',
  primarySurface: '#e8f1ee',
  primaryBorder: '#cfe0da',
  accent: '#fdd744',
  star: '#f5b31b',
  textHeading: '#191313',
  textPrimary: '#1f2937',
  textSecondary: '#5b6370',
  buttonPrimary: '#191313',
  white: '#ffffff',
  background: '#ffffff',
  surface: '#f3f4f6',
  border: '#eef0f2',
  borderStrong: '#d1d5db',
  outline: '#8b929e',
  track: '#2563eb',
  trackCompleted: '#93b4f5',
  userMarker: '#f97316',
  userMarkerSurface: '#fff1e6',
  userMarkerHalo: 'rgba(249, 115, 22, 0.28)',
  userMarkerStale: '#9ca3af',
  userMarkerStaleHalo: 'rgba(91, 99, 112, 0.18)',
  success: '#15803d',
  successSurface: '#ecfdf3',
  warning: '#92600a',
  warningSurface: '#fef9e3',
  danger: '#b91c1c',
  dangerSurface: '#fef2f2',
} as const;

export type ColorName = keyof typeof colors;

export const illustrationColors = {
  skyTop: '#cfe8e2',
  skyHorizon: '#f7f6e3',
  farRange: '#c3ddd3',
  mountain: '#9cc4b8',
  mountainShade: '#7fb0a3',
  snowShade: '#dcebe6',
  meadow: '#a6d98f',
  pasture: '#6fbb7c',
  forest: '#1c3834',
} as const;

/** Vertical fades, from the screen's edge inwards, that keep the status bar legible. */
export const scrims = {
  dark: ['rgba(25, 19, 19, 0.45)', 'rgba(25, 19, 19, 0)'],
  light: ['rgba(255, 255, 255, 0.95)', 'rgba(255, 255, 255, 0)'],
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(25, 19, 19, 0.07)' },
  floating: { boxShadow: '0 2px 12px rgba(25, 19, 19, 0.16)' },
} as const;

export const fontFamilies = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
} as const;

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.semibold, letterSpacing: -0.4 },
  heading: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.semibold, letterSpacing: -0.3 },
  statValue: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.semibold },
  sectionTitle: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.semibold },
  listTitle: { fontSize: 17, lineHeight: 23, fontFamily: fontFamilies.medium },
  button: { fontSize: 16, lineHeight: 21, fontFamily: fontFamilies.medium },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  footnote: { fontSize: 11, lineHeight: 15, fontFamily: fontFamilies.regular },
} as const;
