import type {NavigatorScreenParams} from '@react-navigation/native';
import type {GeoPoint} from '@/entities/address/model/address';
import type {AddressLabel} from '@/entities/label/model/label';

/** The screens in the drawer. */
export type DrawerRoutes = Record<
  'Queue' | 'AddressBook' | 'History' | 'Sheets' | 'Settings',
  undefined
>;

export type StackRoutes = {
  Home: NavigatorScreenParams<DrawerRoutes> | undefined;
  Paste:
    | {
        text?: string;
        source?: 'share' | 'scan';
        problem?: 'scan-failed' | 'scan-empty';
      }
    | undefined;
  Review: {sharedLocation?: GeoPoint} & (
    | {of: 'messages'; texts: string[]}
    | {of: 'draft'; label: AddressLabel; saveToBook?: boolean; rowId?: string}
    | {of: 'rows'; rowIds: string[]}
    | {of: 'entry'; entryId?: string}
  );
  Scan: {imagePath: string} | undefined;
  AttachLocation: {text: string};
  Import: undefined;
  Contacts: undefined;
  PickFromBook: undefined;
  Notes: undefined;
  EditItem: {rowId: string};
  Print: {rowIds: string[]};
  Alignment: {sheetId: string};
  SheetEditor: {sheetId?: string; copyOfId?: string} | undefined;
  FromAddress: undefined;
  ShopLocation: undefined;
  LabelText: undefined;
  Printers: undefined;
  PrinterSetup: {id: string; name: string};
  Backup: undefined;
  About: undefined;
};

// Declared globally, so that features get typed routes without importing app/.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
