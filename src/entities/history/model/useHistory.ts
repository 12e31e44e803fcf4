import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {History, PrintedLabel} from './historyStore';

export const [HistoryContext, useHistory] =
  createRequiredContext<History>('History');

export function usePrintedLabels(): readonly PrintedLabel[] {
  return useStore(useHistory().store);
}
