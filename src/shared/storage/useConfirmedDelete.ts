import {useTranslation} from 'react-i18next';
import {useConfirm} from '../ui/ConfirmProvider';
import {useSave} from './useSave';

interface Warning {
  title: string;
  message: string;
  confirmLabel?: string;
}

/** Asks first, then saves the deletion. It tells whether anything was deleted. */
export function useConfirmedDelete(): (
  warning: Warning,
  makeChanges: () => void,
) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const save = useSave();

  return async (warning, makeChanges) => {
    const isSure = await confirm({
      confirmLabel: t('common.delete'),
      ...warning,
      destructive: true,
    });
    return isSure && save(makeChanges);
  };
}
