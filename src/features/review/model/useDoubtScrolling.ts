import {useRef, type RefObject} from 'react';
import {useWindowDimensions} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import type {AddressText, DoubtField} from '@/entities/address/model/address';

/** A field with its choices, and the header and footer around the body. */
const ROOM_FOR_DOUBT_DP = 440;

interface DoubtScrolling {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  noteTop: (field: keyof AddressText, topDp: number) => void;
  scrollTo: (field: keyof AddressText) => void;
}

/** On a small phone the PIN and the phone lie below the fold. `opensAt` is brought into view at once. */
export function useDoubtScrolling(
  opensAt: DoubtField | undefined,
): DoubtScrolling {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const tops = useRef<Partial<Record<keyof AddressText, number>>>({});
  const {height} = useWindowDimensions();

  function scrollTo(field: keyof AddressText): void {
    const y = (tops.current[field] ?? 0) - (height - ROOM_FOR_DOUBT_DP);
    scrollRef.current?.scrollTo({y: Math.max(y, 0)});
  }

  function noteTop(field: keyof AddressText, topDp: number): void {
    const isFirstLayout = tops.current[field] === undefined;
    tops.current[field] = topDp;
    if (isFirstLayout && field === opensAt) {
      scrollTo(field);
    }
  }

  return {scrollRef, noteTop, scrollTo};
}
