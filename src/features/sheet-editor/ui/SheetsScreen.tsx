import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sheet} from '@/entities/sheet/model/sheet';
import {SheetList} from '@/entities/sheet/ui/SheetList';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {Button} from '@/shared/ui/Button';
import {Screen} from '@/shared/ui/Screen';
import {SheetActionsPanel} from './SheetActionsPanel';

export function SheetsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [opened, setOpened] = useState<Sheet | null>(null);

  return (
    <Screen
      title={t('app.menu.Sheets')}
      footer={
        <Button
          icon="ruler"
          label={t('sheetEditor.add')}
          onPress={() => navigation.navigate('SheetEditor')}
        />
      }>
      <SheetList onPick={setOpened} />
      <SheetActionsPanel sheet={opened} onClose={() => setOpened(null)} />
    </Screen>
  );
}
