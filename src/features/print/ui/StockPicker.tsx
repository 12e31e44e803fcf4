import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSavedPrinters} from '@/entities/printer/model/usePrinters';
import {PrinterRow} from '@/entities/printer/ui/PrinterRow';
import type {SettingValues} from '@/entities/settings/model/settingsStore';
import {useSaveSettings} from '@/entities/settings/model/useSettings';
import {SheetList} from '@/entities/sheet/ui/SheetList';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import {SideBySide} from '@/shared/ui/SideBySide';
import type {Stock} from '../model/printPlan';

interface Props {
  visible: boolean;
  stock: Stock;
  onClose: () => void;
}

export function StockPicker({visible, stock, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const printers = useSavedPrinters();
  const saveSettings = useSaveSettings();

  async function choose(choice: Partial<SettingValues>): Promise<void> {
    if (await saveSettings(choice)) {
      onClose();
    }
  }

  function open(route: 'SheetEditor' | 'Printers'): void {
    onClose();
    navigation.navigate(route);
  }

  return (
    <BottomPanel
      visible={visible}
      title={t('print.pickTitle')}
      onClose={onClose}>
      <SideBySide>
        <Button
          kind="soft"
          icon="plus"
          label={t('print.addSheet')}
          onPress={() => open('SheetEditor')}
        />
        <Button
          kind="soft"
          icon="plus"
          label={t('print.addPrinter')}
          onPress={() => open('Printers')}
        />
      </SideBySide>
      {printers.length > 0 && (
        <SectionTitle>{t('printers.title')}</SectionTitle>
      )}
      {printers.map(printer => {
        const checked =
          stock.kind === 'printer' && stock.printer.id === printer.id;
        return (
          <Card key={printer.id} flush>
            <PrinterRow
              printer={printer}
              choice={{role: 'radio', checked}}
              trailing={checked && <Icon name="check-circle" color="accent" />}
              onPress={() => choose({lastPrinterId: printer.id})}
            />
          </Card>
        );
      })}
      <SheetList
        selectedId={stock.kind === 'sheet' ? stock.sheet.id : null}
        onPick={sheet => choose({lastSheetId: sheet.id, lastPrinterId: null})}
      />
    </BottomPanel>
  );
}
