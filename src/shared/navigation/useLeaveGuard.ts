import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useConfirm} from '@/shared/ui/ConfirmProvider';

/**
 * Asks before a screen with unsaved edits is left. Once they are saved, leave
 * through the returned function, which goes back unless told where to go.
 */
export function useLeaveGuard(hasEdits: boolean): (go?: () => void) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  async function leaveIfConfirmed(action: NavigationAction): Promise<void> {
    const discard = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });
    if (discard) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasEdits, ({data}) => {
    if (saved.current) {
      navigation.dispatch(data.action);
    } else {
      void leaveIfConfirmed(data.action);
    }
  });

  return (go = () => navigation.goBack()) => {
    saved.current = true;
    go();
  };
}
