import type {ReactNode} from 'react';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AboutScreen} from '@/features/about/ui/AboutScreen';
import {AddressBookScreen} from '@/features/address-book/ui/AddressBookScreen';
import {AlignmentScreen} from '@/features/alignment/ui/AlignmentScreen';
import {BackupScreen} from '@/features/backup/ui/BackupScreen';
import {ContactsScreen} from '@/features/contacts/ui/ContactsScreen';
import {ImportScreen} from '@/features/import/ui/ImportScreen';
import {EditItemScreen} from '@/features/notes/ui/EditItemScreen';
import {NotesScreen} from '@/features/notes/ui/NotesScreen';
import {PasteScreen} from '@/features/paste/ui/PasteScreen';
import {PrintScreen} from '@/features/print/ui/PrintScreen';
import {PrinterSetupScreen} from '@/features/printers/ui/PrinterSetupScreen';
import {PrintersScreen} from '@/features/printers/ui/PrintersScreen';
import {ReviewScreen} from '@/features/review/ui/ReviewScreen';
import {ScanScreen} from '@/features/scan/ui/ScanScreen';
import {FromAddressScreen} from '@/features/settings/ui/FromAddressScreen';
import {LabelTextScreen} from '@/features/settings/ui/LabelTextScreen';
import {ShopLocationScreen} from '@/features/settings/ui/ShopLocationScreen';
import {AttachLocationScreen} from '@/features/share/ui/AttachLocationScreen';
import {SheetEditorScreen} from '@/features/sheet-editor/ui/SheetEditorScreen';
import {HomeDrawer} from './HomeDrawer';
import type {StackRoutes} from './routes';
import {guardScreen} from './ScreenFailure';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Metro runs a module when it is first used, so `getComponent` keeps each screen out of start-up. */
export function FlowStack(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false, statusBarStyle: 'light'}}
      screenLayout={guardScreen}>
      <Stack.Screen name="Home" component={HomeDrawer} />
      <Stack.Screen name="Paste" getComponent={() => PasteScreen} />
      <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
      <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
      <Stack.Screen
        name="AttachLocation"
        getComponent={() => AttachLocationScreen}
      />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="Contacts" getComponent={() => ContactsScreen} />
      <Stack.Screen
        name="PickFromBook"
        getComponent={() => AddressBookScreen}
      />
      <Stack.Screen name="Notes" getComponent={() => NotesScreen} />
      <Stack.Screen name="EditItem" getComponent={() => EditItemScreen} />
      <Stack.Screen name="Print" getComponent={() => PrintScreen} />
      <Stack.Screen name="Alignment" getComponent={() => AlignmentScreen} />
      <Stack.Screen name="SheetEditor" getComponent={() => SheetEditorScreen} />
      <Stack.Screen name="FromAddress" getComponent={() => FromAddressScreen} />
      <Stack.Screen
        name="ShopLocation"
        getComponent={() => ShopLocationScreen}
      />
      <Stack.Screen name="LabelText" getComponent={() => LabelTextScreen} />
      <Stack.Screen name="Printers" getComponent={() => PrintersScreen} />
      <Stack.Screen
        name="PrinterSetup"
        getComponent={() => PrinterSetupScreen}
      />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
    </Stack.Navigator>
  );
}
