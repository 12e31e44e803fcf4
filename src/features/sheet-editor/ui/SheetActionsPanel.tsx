import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveSettings} from '@/entities/settings/model/useSettings';
import {formatMm} from '@/entities/sheet/model/millimetres';
import type {Sheet} from '@/entities/sheet/model/sheet';
import {useSheets} from '@/entities/sheet/model/useSheets';
import {useSheetWords} from '@/entities/sheet/ui/useSheetWords';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useConfirmedDelete} from '@/shared/storage/useConfirmedDelete';
import type {Tone} from '@/shared/theme/colors';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Card} from '@/shared/ui/Card';
import type {IconName} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Text} from '@/shared/ui/Text';
import {useToast} from '@/shared/ui/ToastProvider';

interface Props {
  /** Null hides the panel. */
  sheet: Sheet | null;
  onClose: () => void;
}

interface SheetAction {
  icon: IconName;
  title: string;
  tone?: Tone;
  run: () => unknown;
}

export function SheetActionsPanel({sheet, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const sheets = useSheets();
  const sheetWords = useSheetWords();
  const saveSettings = useSaveSettings();
  const confirmedDelete = useConfirmedDelete();
  const toast = useToast();
  const name = sheet ? sheetWords.name(sheet) : '';

  async function choose(id: string): Promise<void> {
    if (await saveSettings({lastSheetId: id, lastPrinterId: null})) {
      toast(t('sheetEditor.chosen', {name}));
    }
  }

  async function remove(id: string): Promise<void> {
    const warning = {
      title: t('sheetEditor.deleteTitle'),
      message: t('sheetEditor.deleteMessage', {name}),
    };
    await confirmedDelete(warning, () => sheets.removeCustom(id));
  }

  function actionsFor({id, builtIn}: Sheet): SheetAction[] {
    const forAny: SheetAction[] = [
      {
        icon: 'printer-outline',
        title: t('sheetEditor.choose'),
        run: () => choose(id),
      },
      {
        icon: 'crosshairs',
        title: t('sheetEditor.align'),
        run: () => navigation.navigate('Alignment', {sheetId: id}),
      },
      {
        icon: 'content-copy',
        title: t('sheetEditor.copy'),
        run: () => navigation.navigate('SheetEditor', {copyOfId: id}),
      },
    ];
    const forOwn: SheetAction[] = [
      {
        icon: 'pencil-outline',
        title: t('sheetEditor.editTitle'),
        run: () => navigation.navigate('SheetEditor', {sheetId: id}),
      },
      {
        icon: 'trash-can-outline',
        tone: 'danger',
        title: t('sheetEditor.delete'),
        run: () => remove(id),
      },
    ];
    return builtIn ? forAny : [...forAny, ...forOwn];
  }

  return (
    <BottomPanel visible={sheet !== null} title={name} onClose={onClose}>
      {sheet && (
        <>
          <Text color="muted">
            {sheetWords.sizeLine(sheet)}
            {'\n'}
            {t('sheetEditor.margins', {
              left: formatMm(sheet.marginLeftMm),
              top: formatMm(sheet.marginTopMm),
            })}
          </Text>
          <Card flush>
            {actionsFor(sheet).map(({run, ...row}) => (
              <ListRow
                key={row.icon}
                {...row}
                onPress={() => {
                  onClose();
                  return run();
                }}
              />
            ))}
          </Card>
        </>
      )}
    </BottomPanel>
  );
}
