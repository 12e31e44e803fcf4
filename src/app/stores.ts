import {
  createAddressBook,
  type AddressBook,
} from '@/entities/address-book/model/addressBookStore';
import {
  createColumnMappings,
  type ColumnMappings,
} from '@/entities/column-mapping/model/columnMappingStore';
import {
  createHistory,
  type History,
} from '@/entities/history/model/historyStore';
import {
  createPrinters,
  type Printers,
} from '@/entities/printer/model/printerStore';
import {createQueue, type Queue} from '@/entities/queue/model/queueStore';
import {
  createSettings,
  type Settings,
} from '@/entities/settings/model/settingsStore';
import {createSheets, type Sheets} from '@/entities/sheet/model/sheetStore';
import type {Repository} from '@/shared/device/repository';
import {openDatabase, type Database} from '@/shared/storage/database';

export interface Stores {
  database: Database;
  addressBook: AddressBook;
  columnMappings: ColumnMappings;
  history: History;
  printers: Printers;
  queue: Queue;
  settings: Settings;
  sheets: Sheets;
}

export async function openStores(repository: Repository): Promise<Stores> {
  const database = await openDatabase(repository);
  return {
    database,
    addressBook: createAddressBook(database),
    columnMappings: createColumnMappings(database),
    history: createHistory(database),
    printers: createPrinters(database),
    queue: createQueue(database),
    settings: createSettings(database),
    sheets: createSheets(database),
  };
}
