import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import type {Database} from '@/shared/storage/database';
import {numberWithin, timestamp} from '@/shared/storage/schemas';
import {
  PRINTER_KINDS,
  ROLL_LIMITS,
  type LabelRoll,
  type Printer,
  type SavedPrinter,
} from './printer';

export const MAX_PRINTER_NAME_LENGTH = 40;

export interface Printers {
  /** The one used last comes first. */
  store: StoreApi<readonly SavedPrinter[]>;
  /** Adds or updates a printer, as used just now. */
  save: (printer: Printer) => void;
  remove: (id: string) => void;
}

function rollMeasure(name: keyof LabelRoll): v.GenericSchema<number> {
  return numberWithin(ROLL_LIMITS[name]);
}

const printerSchema: v.GenericSchema<SavedPrinter> = v.object({
  id: v.string(),
  name: v.string(),
  kind: v.picklist(PRINTER_KINDS),
  cut: v.boolean(),
  slow: v.boolean(),
  roll: v.object({
    widthMm: rollMeasure('widthMm'),
    heightMm: rollMeasure('heightMm'),
    gapMm: rollMeasure('gapMm'),
    offsetXmm: rollMeasure('offsetXmm'),
    offsetYmm: rollMeasure('offsetYmm'),
  }),
  lastUsed: timestamp,
});

export function createPrinters(database: Database): Printers {
  const {store, put, remove} = database.collection<
    SavedPrinter,
    readonly SavedPrinter[]
  >({
    name: 'printers',
    schema: printerSchema,
    toState: printers =>
      printers.sort((a, b) => b.lastUsed.localeCompare(a.lastUsed)),
  });

  return {
    store,
    save: printer => put([{...printer, lastUsed: new Date().toISOString()}]),
    remove: id => remove([id]),
  };
}
