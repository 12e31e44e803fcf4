import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BUILT_IN_SHEETS} from '@/entities/sheet/model/builtInSheets';
import {isSamePage} from '@/entities/sheet/model/layoutRules';
import type {Correction, Sheet} from '@/entities/sheet/model/sheet';
import {
  useCustomSheets,
  useSheetMemo,
  useSheets,
} from '@/entities/sheet/model/useSheets';
import {CrowdedEdgesNotice} from '@/entities/sheet/ui/CrowdedEdgesNotice';
import {useSheetWords} from '@/entities/sheet/ui/useSheetWords';
import {useConfirmedDelete} from '@/shared/storage/useConfirmedDelete';
import {useSave} from '@/shared/storage/useSave';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {Divider} from '@/shared/ui/Divider';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {SideBySide} from '@/shared/ui/SideBySide';
import {Text} from '@/shared/ui/Text';
import {useToast} from '@/shared/ui/ToastProvider';
import {useTestPage} from '../model/useTestPage';
import {CorrectionCard} from './CorrectionCard';

interface Props {
  sheet: Sheet;
  onMeasure: () => void;
  onReset: () => void;
}

export function CheckStep({sheet, onMeasure, onReset}: Props): ReactNode {
  const {t} = useTranslation();
  const sheets = useSheets();
  const sheetWords = useSheetWords();
  const confirm = useConfirm();
  const confirmedDelete = useConfirmedDelete();
  const save = useSave();
  const toast = useToast();
  const testPage = useTestPage(sheet);
  const {correction} = useSheetMemo(sheet.id);
  const samePaper = [...BUILT_IN_SHEETS, ...useCustomSheets()].filter(
    other => other.id !== sheet.id && isSamePage(other, sheet),
  );
  const paper = sheetWords.paper(sheet);

  async function copy(copied: Correction): Promise<void> {
    const isSure = await confirm({
      title: t('alignment.copyTitle', {paper}),
      message: t('alignment.copyMessage'),
      confirmLabel: t('alignment.copyConfirm'),
    });
    if (
      isSure &&
      (await save(() =>
        samePaper.forEach(({id}) => sheets.setCorrection(id, copied)),
      ))
    ) {
      toast(t('alignment.copied', {paper}));
    }
  }

  async function reset(): Promise<void> {
    const warning = {
      title: t('alignment.resetTitle'),
      message: t('alignment.resetMessage'),
      confirmLabel: t('alignment.resetConfirm'),
    };
    if (await confirmedDelete(warning, () => sheets.resetAlignment(sheet.id))) {
      onReset();
    }
  }

  if (!correction) {
    return (
      <EmptyState
        icon="ruler"
        title={t('sheets.notAligned')}
        text={t('alignment.nothingSaved')}>
        <Button
          kind="soft"
          label={t('alignment.step.measure')}
          onPress={onMeasure}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <CorrectionCard
        title={t('alignment.savedFor', {sheet: sheetWords.name(sheet)})}
        correction={correction}
      />
      <CrowdedEdgesNotice sheet={sheet} correction={correction} />
      <Text color="muted">{t('alignment.checkText')}</Text>
      <SideBySide>
        <Button
          kind="soft"
          label={t('alignment.printAgain')}
          busy={testPage.isPrinting}
          onPress={testPage.print}
        />
        <Button
          kind="soft"
          label={t('alignment.measureAgain')}
          onPress={onMeasure}
        />
      </SideBySide>
      <Card flush>
        {samePaper.length > 0 && (
          <>
            <ListRow
              icon="content-copy"
              title={t('alignment.copy', {paper})}
              onPress={() => copy(correction)}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon="restore"
          tone="danger"
          title={t('alignment.reset')}
          onPress={reset}
        />
      </Card>
    </>
  );
}
