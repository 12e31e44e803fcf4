import type {ReactNode} from 'react';
import {AddressBookContext} from '@/entities/address-book/model/useAddressBook';
import {ColumnMappingsContext} from '@/entities/column-mapping/model/useColumnMappings';
import {HistoryContext} from '@/entities/history/model/useHistory';
import {PrintersContext} from '@/entities/printer/model/usePrinters';
import {QueueContext} from '@/entities/queue/model/useQueue';
import {SettingsContext} from '@/entities/settings/model/useSettings';
import {SheetsContext} from '@/entities/sheet/model/useSheets';
import {DatabaseContext} from '@/shared/storage/useSave';
import type {Stores} from '../stores';

interface Props {
  stores: Stores;
  children: ReactNode;
}

export function StoresProvider({stores, children}: Props): ReactNode {
  return (
    <DatabaseContext value={stores.database}>
      <SettingsContext value={stores.settings}>
        <QueueContext value={stores.queue}>
          <AddressBookContext value={stores.addressBook}>
            <HistoryContext value={stores.history}>
              <SheetsContext value={stores.sheets}>
                <PrintersContext value={stores.printers}>
                  <ColumnMappingsContext value={stores.columnMappings}>
                    {children}
                  </ColumnMappingsContext>
                </PrintersContext>
              </SheetsContext>
            </HistoryContext>
          </AddressBookContext>
        </QueueContext>
      </SettingsContext>
    </DatabaseContext>
  );
}
