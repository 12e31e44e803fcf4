import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SheetMemo} from '@/entities/sheet/model/sheetSchemas';
import {
  useSheet,
  useSheetMemo,
  useSheets,
} from '@/entities/sheet/model/useSheets';
import {useSheetWords} from '@/entities/sheet/ui/useSheetWords';
import type {ScreenProps} from '@/shared/navigation/screenProps';
import {useLeaveGuard} from '@/shared/navigation/useLeaveGuard';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useSave} from '@/shared/storage/useSave';
import {Button} from '@/shared/ui/Button';
import {Screen} from '@/shared/ui/Screen';
import {useMeasurement} from '../model/useMeasurement';
import {useTestPage} from '../model/useTestPage';
import {CheckStep} from './CheckStep';
import {MeasureStep} from './MeasureStep';
import {PrintStep} from './PrintStep';
import {StepTabs, type Step} from './StepTabs';

function firstStep({correction, testPages}: Omit<SheetMemo, 'id'>): Step {
  if (correction) {
    return 'check';
  }
  return testPages.length > 0 ? 'measure' : 'print';
}

/** Print a test page, measure it, and check the result. */
export function AlignmentScreen({route}: ScreenProps<'Alignment'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const sheets = useSheets();
  const save = useSave();
  const sheet = useSheet(route.params.sheetId);
  const sheetName = useSheetWords().name(sheet);
  const [step, setStep] = useState(firstStep(useSheetMemo(sheet.id)));
  const testPage = useTestPage(sheet);
  const measurement = useMeasurement(sheet);
  useLeaveGuard(measurement.hasEdits);

  async function printAndMeasure(): Promise<void> {
    if (await testPage.print()) {
      setStep('measure');
    }
  }

  async function saveAndCheck(): Promise<void> {
    const {correction} = measurement;
    if (
      correction &&
      (await save(() => sheets.setCorrection(sheet.id, correction)))
    ) {
      measurement.startAfresh();
      setStep('check');
    }
  }

  const footers: Record<Step, ReactNode> = {
    print: (
      <Button
        icon="printer-outline"
        label={t('alignment.printPage')}
        busy={testPage.isPrinting}
        onPress={printAndMeasure}
      />
    ),
    measure: (
      <Button
        label={t('alignment.saveFor', {sheet: sheetName})}
        disabled={!measurement.correction}
        onPress={saveAndCheck}
      />
    ),
    check: (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    ),
  };

  return (
    <Screen key={step} title={t('alignment.title')} footer={footers[step]}>
      <StepTabs step={step} onChange={setStep} />
      {step === 'print' && <PrintStep sheet={sheet} />}
      {step === 'measure' && (
        <MeasureStep sheet={sheet} measurement={measurement} />
      )}
      {step === 'check' && (
        <CheckStep
          sheet={sheet}
          onMeasure={() => setStep('measure')}
          onReset={() => setStep('print')}
        />
      )}
    </Screen>
  );
}
