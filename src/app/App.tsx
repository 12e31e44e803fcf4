import {useEffect, useState, type ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import {PinDirectoryContext} from '@/entities/address/model/pinDirectoryContext';
import {DeviceContext, type Device} from '@/shared/device/device';
import {LIGHT_COLORS} from '@/shared/theme/colors';
import {DoubleTapShield} from '@/shared/ui/DoubleTapShield';
import {ParcelPicture} from '@/shared/ui/ParcelPicture';
import {ToastProvider} from '@/shared/ui/ToastProvider';
import {PreferencesProvider} from './providers/PreferencesProvider';
import {StoresProvider} from './providers/StoresProvider';
import {Shell} from './Shell';
import {openStores, type Stores} from './stores';

interface Props {
  device: Device;
  pins: PinDirectory;
}

export function App({device, pins}: Props): ReactNode {
  const [stores, setStores] = useState<Stores | null>(null);

  useEffect(() => {
    void openStores(device.repository).then(setStores);
  }, [device.repository]);

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          {stores ? (
            <DeviceContext value={device}>
              <PinDirectoryContext value={pins}>
                <StoresProvider stores={stores}>
                  <PreferencesProvider>
                    <ToastProvider>
                      <DoubleTapShield>
                        <Shell />
                      </DoubleTapShield>
                    </ToastProvider>
                  </PreferencesProvider>
                </StoresProvider>
              </PinDirectoryContext>
            </DeviceContext>
          ) : (
            <Launching />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Carries on from the phone's launch screen while stored data loads. */
function Launching(): ReactNode {
  return (
    <View aria-busy style={styles.launching}>
      <ParcelPicture width={111} />
    </View>
  );
}

const styles = StyleSheet.create({
  launching: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LIGHT_COLORS.header,
  },
});
