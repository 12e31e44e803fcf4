import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {BluetoothFault} from '@/shared/device/bluetoothPrinter';
import {useDevice} from '@/shared/device/device';
import {Button} from '@/shared/ui/Button';

/** Opens the page of the phone's settings that cures a fault, where there is one. */
export function FaultSettingsButton({
  fault,
}: {
  fault: BluetoothFault;
}): ReactNode {
  const {t} = useTranslation();
  const {bluetoothPrinter, permissions} = useDevice();

  switch (fault) {
    case 'permission-denied':
      return (
        <Button
          kind="soft"
          label={t('common.openSettings')}
          onPress={() => permissions.openSettings()}
        />
      );
    case 'bluetooth-off':
      return (
        <Button
          kind="soft"
          label={t('printers.openBluetooth')}
          onPress={() => bluetoothPrinter.openSettings()}
        />
      );
    default:
      return null;
  }
}
