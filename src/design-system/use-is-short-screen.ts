import { useWindowDimensions } from 'react-native';

/** The window height, system bars included, that the Sell tab needs at its full size. */
const MIN_REGULAR_HEIGHT = 700;

/** True when headers, tiles and state views must use their shorter layout. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
