import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Printer} from '@/entities/printer/model/printer';
import {
  usePrinters,
  useSavedPrinters,
} from '@/entities/printer/model/usePrinters';
import {PrinterRow} from '@/entities/printer/ui/PrinterRow';
import type {NearbyPrinter} from '@/shared/device/bluetoothPrinter';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useConfirmedDelete} from '@/shared/storage/useConfirmedDelete';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import {useNearbyPrinters} from '../model/useNearbyPrinters';
import {NearbyList} from './NearbyList';

export function PrintersScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const printers = usePrinters();
  const saved = useSavedPrinters();
  const nearby = useNearbyPrinters();
  const confirmedDelete = useConfirmedDelete();
  const isScanning = nearby.status === 'scanning';

  function setUp({id, name}: NearbyPrinter): void {
    navigation.navigate('PrinterSetup', {id, name});
  }

  async function forget({id, name}: Printer): Promise<void> {
    const warning = {
      title: t('printers.forgetTitle'),
      message: t('printers.forgetMessage', {name}),
      confirmLabel: t('printers.forget'),
    };
    await confirmedDelete(warning, () => printers.remove(id));
  }

  return (
    <Screen
      title={t('printers.title')}
      footer={
        <Button
          icon="bluetooth"
          label={t(isScanning ? 'printers.scanning' : 'printers.scan')}
          busy={isScanning}
          onPress={nearby.scan}
        />
      }>
      {saved.length === 0 && nearby.status === 'idle' && (
        <EmptyState
          icon="printer-pos-outline"
          title={t('printers.emptyTitle')}
          text={t('printers.emptyText')}
        />
      )}
      {saved.length > 0 && <SectionTitle>{t('printers.saved')}</SectionTitle>}
      {saved.map(printer => (
        <Card key={printer.id} flush>
          <PrinterRow
            printer={printer}
            onPress={() => setUp(printer)}
            actions={
              <IconButton
                icon="trash-can-outline"
                label={t('printers.forgetNamed', {name: printer.name})}
                onPress={() => forget(printer)}
              />
            }
          />
        </Card>
      ))}
      {nearby.status !== 'idle' && (
        <NearbyList
          {...nearby}
          found={nearby.found.filter(
            ({id}) => !saved.some(printer => printer.id === id),
          )}
          onPick={setUp}
        />
      )}
    </Screen>
  );
}
