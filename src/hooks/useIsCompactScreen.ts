import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

/** True when the screen is so short, or the text so large, that full panels would hide the map. */
export function useIsCompactScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
