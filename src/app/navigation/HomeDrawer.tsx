import type {ReactNode} from 'react';
import {createDrawerNavigator} from '@react-navigation/drawer';
import {AddressBookScreen} from '@/features/address-book/ui/AddressBookScreen';
import {HistoryScreen} from '@/features/history/ui/HistoryScreen';
import {QueueScreen} from '@/features/queue/ui/QueueScreen';
import {SettingsMenuScreen} from '@/features/settings/ui/SettingsMenuScreen';
import {ShareReceiver} from '@/features/share/ui/ShareReceiver';
import {SheetsScreen} from '@/features/sheet-editor/ui/SheetsScreen';
import {DrawerMenu} from './DrawerMenu';
import type {DrawerRoutes} from './routes';
import {guardScreen} from './ScreenFailure';

const Drawer = createDrawerNavigator<DrawerRoutes>();

const DRAWER_WIDTH = 288;

/** Always at the bottom of the stack, so it is also where shares are received. */
export function HomeDrawer(): ReactNode {
  return (
    <>
      <Drawer.Navigator
        drawerContent={props => <DrawerMenu {...props} />}
        screenLayout={guardScreen}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: {width: DRAWER_WIDTH, overflow: 'hidden'},
        }}>
        <Drawer.Screen name="Queue" component={QueueScreen} />
        <Drawer.Screen
          name="AddressBook"
          getComponent={() => AddressBookScreen}
        />
        <Drawer.Screen name="History" getComponent={() => HistoryScreen} />
        <Drawer.Screen name="Sheets" getComponent={() => SheetsScreen} />
        <Drawer.Screen
          name="Settings"
          getComponent={() => SettingsMenuScreen}
        />
      </Drawer.Navigator>
      <ShareReceiver />
    </>
  );
}
