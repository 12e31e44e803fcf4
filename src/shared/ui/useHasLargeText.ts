import {useWindowDimensions} from 'react-native';

/** Past this, words break in a row that is shared on a narrow phone. */
const MAX_SCALE_FOR_ROWS = 1.3;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_SCALE_FOR_ROWS;
}
