import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {usePinDirectory} from '@/entities/address/model/pinDirectoryContext';
import {separateAddresses} from '@/entities/address/model/split/separateAddresses';
import {splitAddress} from '@/entities/address/model/split/splitAddress';
import {useDevice} from '@/shared/device/device';
import type {ScreenProps} from '@/shared/navigation/screenProps';
import {useLeaveGuard} from '@/shared/navigation/useLeaveGuard';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {
  redone,
  startHistory,
  undone,
  withEdit,
  type TextHistory,
} from './textHistory';

type Problem =
  'no-address' | 'too-long' | 'nothing-copied' | 'scan-failed' | 'scan-empty';

interface Paste {
  history: TextHistory;
  problem: Problem | null;
  /** Each person's part of the text, while the seller is asked about them. */
  several: string[] | null;
  setText: (text: string) => void;
  undo: () => void;
  redo: () => void;
  parse: () => void;
  pasteAndParse: () => Promise<void>;
  review: (texts: string[]) => void;
  dismissSeveral: () => void;
}

export function usePaste(
  params: ScreenProps<'Paste'>['route']['params'],
): Paste {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const {clipboard} = useDevice();
  const pins = usePinDirectory();
  const [history, setHistory] = useState(startHistory(params?.text ?? ''));
  const [problem, setProblem] = useState<Problem | null>(
    params?.problem ?? null,
  );
  const [several, setSeveral] = useState<string[] | null>(null);

  function change(next: (last: TextHistory) => TextHistory): void {
    setHistory(next);
    setProblem(null);
  }

  function setText(text: string): void {
    const atMs = Date.now();
    change(last => withEdit(last, text, atMs));
  }

  function review(texts: string[]): void {
    setSeveral(null);
    navigation.navigate('Review', {of: 'messages', texts});
  }

  function parse(text: string): void {
    const {kind} = splitAddress(text, pins);
    if (kind !== 'address') {
      setProblem(kind);
      return;
    }
    const texts = separateAddresses(text);
    if (texts.length > 1) {
      setSeveral(texts);
    } else {
      review(texts);
    }
  }

  async function pasteAndParse(): Promise<void> {
    const text = await clipboard.read().catch(() => '');
    if (text.trim() === '') {
      setProblem('nothing-copied');
      return;
    }
    setText(text);
    parse(text);
  }

  const awaitsParsing = useRef(params?.source === 'share');
  const parseShared = useEffectEvent(() => {
    awaitsParsing.current = false;
    parse(history.text);
  });
  useEffect(() => {
    // Review must lie right on this screen, so a share waits until it is on top.
    const timer =
      isFocused && awaitsParsing.current
        ? setTimeout(parseShared, 0)
        : undefined;
    return () => clearTimeout(timer);
  }, [isFocused]);

  // Once Review has saved the address, it closes this screen without a question.
  useLeaveGuard(isFocused && history.text.trim() !== '');

  return {
    history,
    problem,
    several,
    setText,
    undo: () => change(undone),
    redo: () => change(redone),
    parse: () => parse(history.text),
    pasteAndParse,
    review,
    dismissSeveral: () => setSeveral(null),
  };
}
