import {useRef} from 'react';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../ui/ConfirmProvider';
import {useThisScreen} from './useThisScreen';

type Words = Record<'title' | 'message' | 'cancelLabel', string>;

/** Asks whether unsaved edits may be thrown away. */
export function useConfirmDiscard(words?: Words): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
      ...words,
    });
}

/**
 * Asks before a screen with unsaved edits is left. Once they are saved, leave
 * through the returned function, which goes back unless told where to go.
 */
export function useLeaveGuard(
  hasEdits: boolean,
  words?: Words,
): (go?: () => void) => void {
  const navigation = useNavigation();
  const thisScreen = useThisScreen();
  const confirmDiscard = useConfirmDiscard(words);
  const saved = useRef(false);

  async function leaveIfAllowed(action: NavigationAction): Promise<void> {
    if (saved.current || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasEdits, ({data}) => void leaveIfAllowed(data.action));

  return (go = () => thisScreen.close()) => {
    saved.current = true;
    go();
  };
}
