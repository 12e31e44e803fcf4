import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FaultSettingsButton} from '@/entities/printer/ui/FaultSettingsButton';
import type {NearbyPrinter} from '@/shared/device/bluetoothPrinter';
import {useDevice} from '@/shared/device/device';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {Notice} from '@/shared/ui/Notice';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import {Text} from '@/shared/ui/Text';
import type {Nearby} from '../model/useNearbyPrinters';

interface Props extends Nearby {
  onPick: (printer: NearbyPrinter) => void;
}

export function NearbyList({status, found, fault, onPick}: Props): ReactNode {
  const {t} = useTranslation();
  const {bluetoothPrinter} = useDevice();

  if (fault && found.length === 0) {
    return (
      <EmptyState
        icon="bluetooth-off"
        tone="danger"
        title={t(`printers.fault.${fault}.title`)}
        text={t(`printers.fault.${fault}.text`)}>
        <FaultSettingsButton fault={fault} />
      </EmptyState>
    );
  }
  return (
    <>
      {fault && (
        <Notice tone="danger" text={t(`printers.fault.${fault}.text`)} />
      )}
      <SectionTitle>{t('printers.nearby')}</SectionTitle>
      {found.map(printer => (
        <Card key={printer.id} flush>
          <ListRow
            icon="bluetooth"
            title={printer.name}
            onPress={() => onPick(printer)}
          />
        </Card>
      ))}
      {status === 'done' && found.length === 0 && (
        <Text centered>{t('printers.noneFound')}</Text>
      )}
      <Notice tone="neutral" text={t('printers.notListed')} />
      <Button
        kind="plain"
        label={t('printers.openBluetooth')}
        onPress={() => bluetoothPrinter.openSettings()}
      />
    </>
  );
}
