import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTH = 280;

/** True when the window fits less text than `minWidth` points do at the default text size. */
export function useIsNarrowLayout(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
