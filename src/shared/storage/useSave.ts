import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {createRequiredContext} from '../lib/createRequiredContext';
import {useHideErrorToast, useToast} from '../ui/ToastProvider';
import type {Database} from './database';

export const [DatabaseContext, useDatabase] =
  createRequiredContext<Database>('Database');

/**
 * Saves the store actions that `makeChanges` calls, together or not at all.
 * A failure is shown to the seller and answered with false.
 */
export function useSave(): (makeChanges: () => void) => Promise<boolean> {
  const {t} = useTranslation();
  const database = useDatabase();
  const toast = useToast();
  const hideErrorToast = useHideErrorToast();

  return useCallback(
    async makeChanges => {
      try {
        await database.commit(makeChanges);
        hideErrorToast();
        return true;
      } catch {
        toast(t('common.couldNotSave'), 'error');
        return false;
      }
    },
    [database, hideErrorToast, t, toast],
  );
}
