import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {usePinDirectory} from '@/entities/address/model/pinDirectoryContext';
import {useDevice} from '@/shared/device/device';
import {familiesFor} from '@/shared/drawing/text/scripts';
import type {Typesetter} from '@/shared/drawing/text/typesetter';
import type {Label, LabelOptions} from './label';
import {kitTexts, loadLabelKit, type LabelKit} from './labelKit';

export type KitState =
  | {status: 'loading'}
  | {status: 'failed'; retry: () => void}
  | {status: 'ready'; kit: LabelKit};

interface Opened {
  fonts: string;
  /** Null if a font could not be read. */
  typesetter: Typesetter | null;
}

export function useLoadKit(): (
  labels: readonly Label[],
  options: LabelOptions,
) => Promise<LabelKit> {
  const {fontSource} = useDevice();
  const pinDirectory = usePinDirectory();
  return (labels, options) =>
    loadLabelKit({labels, options, fontSource, pinDirectory});
}

/** The kit for the labels on screen. It waits only when they need a font that is not open yet. */
export function useLabelKit(
  labels: readonly Label[],
  options: LabelOptions,
): KitState {
  const loadKit = useLoadKit();
  const pinDirectory = usePinDirectory();
  const [opened, setOpened] = useState<Opened | null>(null);
  const fonts = familiesFor(kitTexts(labels, options)).join();
  const isLoading = opened?.fonts !== fonts;

  const load = useEffectEvent(() => loadKit(labels, options));
  useEffect(() => {
    let isWanted = true;
    if (isLoading) {
      load().then(
        ({typesetter}) => isWanted && setOpened({fonts, typesetter}),
        () => isWanted && setOpened({fonts, typesetter: null}),
      );
    }
    return () => {
      isWanted = false;
    };
  }, [fonts, isLoading]);

  return useMemo(() => {
    if (isLoading) {
      return {status: 'loading'};
    }
    const {typesetter} = opened;
    return typesetter
      ? {status: 'ready', kit: {typesetter, options, pinDirectory}}
      : {status: 'failed', retry: () => setOpened(null)};
  }, [isLoading, opened, options, pinDirectory]);
}
