import {useWindowDimensions} from 'react-native';

/** Between a 667-high iPhone SE and the 740 of the shortest current Android phones. */
const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone or with large text, where headers must shrink to leave room for their list. */
export function useIsShortWindow(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
