import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A screen's body on the commonest phone, used until the real width is known. */
const USUAL_WIDTH = 328;

/** The width of the view that gets the returned `onLayout`. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(USUAL_WIDTH);
  // A screen that lies under another one reports no width.
  return [width, event => setWidth(event.nativeEvent.layout.width || width)];
}
