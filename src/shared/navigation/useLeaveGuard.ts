import {useRef} from 'react';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../ui/ConfirmProvider';
import {useThisScreen} from './useThisScreen';

/** Asks whether unsaved edits may be thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });
}

/**
 * Asks before a screen with unsaved edits is left. Once they are saved, leave
 * through the returned function, which goes back unless told where to go.
 */
export function useLeaveGuard(hasEdits: boolean): (go?: () => void) => void {
  const navigation = useNavigation();
  const thisScreen = useThisScreen();
  const confirmDiscard = useConfirmDiscard();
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
