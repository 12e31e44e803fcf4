import * as v from 'valibot';
import type {StoreApi} from 'zustand/vanilla';
import {
  addressTextSchema,
  geoPointSchema,
} from '@/entities/address/model/addressSchema';
import {
  DEFAULT_LABEL_OPTIONS,
  ITEM_TEXT_POSITIONS,
  MAX_ITEM_TEXT_PT,
  MIN_ITEM_TEXT_PT,
  QR_MODES,
  type LabelOptions,
} from '@/entities/label/model/label';
import {LANGUAGES, type Language} from '@/shared/i18n/language';
import type {Database} from '@/shared/storage/database';
import {finiteNumber, integerBetween} from '@/shared/storage/schemas';
import {THEME_CHOICES, type ThemeChoice} from '@/shared/theme/colors';

export interface SettingValues extends LabelOptions {
  /** Null follows the phone's language. */
  language: Language | null;
  theme: ThemeChoice;
  lastSheetId: string | null;
  /** Set while a Bluetooth printer, and not a sheet, is the last choice. */
  lastPrinterId: string | null;
  cutLines: boolean;
}

export interface Settings {
  store: StoreApi<SettingValues>;
  update: (changes: Partial<SettingValues>) => void;
}

const DEFAULTS: SettingValues = {
  ...DEFAULT_LABEL_OPTIONS,
  language: null,
  theme: 'system',
  lastSheetId: null,
  lastPrinterId: null,
  cutLines: false,
};

/** A row holds the one setting that it is named after. */
interface SettingRow {
  id: string;
  setting: Partial<SettingValues>;
}

const valuesSchema = v.object({
  from: v.nullable(addressTextSchema),
  logo: v.nullable(
    v.object({
      pngBase64: v.string(),
      widthPx: finiteNumber,
      heightPx: finiteNumber,
    }),
  ),
  qrMode: v.picklist(QR_MODES),
  shopLocation: v.nullable(geoPointSchema),
  itemTextPt: integerBetween(MIN_ITEM_TEXT_PT, MAX_ITEM_TEXT_PT),
  itemTextPos: v.picklist(ITEM_TEXT_POSITIONS),
  language: v.nullable(v.picklist(LANGUAGES)),
  theme: v.picklist(THEME_CHOICES),
  lastSheetId: v.nullable(v.string()),
  lastPrinterId: v.nullable(v.string()),
  cutLines: v.boolean(),
}) satisfies v.GenericSchema<SettingValues>;

export function createSettings(database: Database): Settings {
  const {store, put} = database.collection<SettingRow, SettingValues>({
    name: 'settings',
    schema: v.object({id: v.string(), setting: v.partial(valuesSchema)}),
    toState: rows =>
      rows.reduce((values, row) => ({...values, ...row.setting}), DEFAULTS),
    // The logo is large, and must not be written again with every other change.
    rowsPerBucket: 1,
  });

  return {
    store,
    update(changes) {
      put(
        Object.entries(changes).map(([id, value]) => ({
          id,
          setting: {[id]: value},
        })),
      );
    },
  };
}
