import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {Printer} from './printer';
import type {Printers} from './printerStore';

export const [PrintersContext, usePrinters] =
  createRequiredContext<Printers>('Printers');

export function useSavedPrinters(): readonly Printer[] {
  return useStore(usePrinters().store);
}
