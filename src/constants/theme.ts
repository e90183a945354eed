/** Design tokens, shared by Tailwind classes, SVG drawings and the map. See LOOK.md. */
export const colors = {
  primary: '#274b46',
  primaryMuted: '#376a63',
  primarySurface: '#e8f1ee',
  accent: '#fdd744',
  textHeading: '#191313',
  textPrimary: '#1f2937',
  textSecondary: '#5b6370',
  buttonPrimary: '#191313',
  white: '#ffffff',
  background: '#ffffff',
  surface: '#f3f4f6',
  border: '#eef0f2',
  track: '#2563eb',
  trackCompleted: '#93b4f5',
  trackSurface: '#eff4fe',
  userMarker: '#f97316',
  userMarkerSurface: '#fff1e6',
  userMarkerStale: '#9ca3af',
  success: '#15803d',
  successSurface: '#ecfdf3',
  warning: '#92600a',
  warningSurface: '#fef9e3',
  danger: '#b91c1c',
  dangerSurface: '#fef2f2',
} as const;

export const fontFamilies = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
} as const;
