import {useEffect, useRef, useState} from 'react';
import {useDevice} from '@/shared/device/device';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useThisScreen} from '@/shared/navigation/useThisScreen';
import {withoutChatScreen} from './withoutChatScreen';

interface Scan {
  isReading: boolean;
  /** Reads the picture that `getImage` takes or picks. Null is a cancelled pick. */
  read: (getImage: () => Promise<string | null>) => Promise<void>;
}

/** However it goes, the seller lands on Paste and the picture is deleted. */
export function useScan(): Scan {
  const navigation = useStackNavigation();
  const thisScreen = useThisScreen();
  const {photos, textRecognizer} = useDevice();
  const [isReading, setReading] = useState(false);
  const isOpen = useRef(true);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => (isOpen.current = false)),
    [navigation],
  );

  async function textIn(imagePath: string): Promise<string> {
    setReading(true);
    try {
      return withoutChatScreen(await textRecognizer.recognize(imagePath));
    } finally {
      await photos.discard(imagePath);
    }
  }

  function showInPaste(params: ReactNavigation.RootParamList['Paste']): void {
    if (isOpen.current) {
      thisScreen.replaceWith('Paste', params);
    }
  }

  async function read(getImage: () => Promise<string | null>): Promise<void> {
    try {
      const imagePath = await getImage();
      if (imagePath !== null) {
        const text = await textIn(imagePath);
        showInPaste(
          text === '' ? {problem: 'scan-empty'} : {text, source: 'scan'},
        );
      }
    } catch {
      showInPaste({problem: 'scan-failed'});
    }
  }

  return {isReading, read};
}
