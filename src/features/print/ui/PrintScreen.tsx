import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BluetoothJobPanel} from '@/entities/printer/ui/BluetoothJobPanel';
import type {ScreenProps} from '@/shared/navigation/screenProps';
import {GAP} from '@/shared/theme/metrics';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import type {HeaderAction} from '@/shared/ui/ScreenHeader';
import {MAX_LABELS_PER_PRINT} from '../model/printPlan';
import {useFinishPrint} from '../model/useFinishPrint';
import {usePrintFlow} from '../model/usePrintFlow';
import {usePrintPlan} from '../model/usePrintPlan';
import {ConcernsPanel} from './ConcernsPanel';
import {OutcomePanel} from './OutcomePanel';
import {PreparingBar} from './PreparingBar';
import {PrintOptions} from './PrintOptions';
import {SheetPreview} from './SheetPreview';
import {StockCard} from './StockCard';
import {StripPreview} from './StripPreview';
import {ZoomPanel} from './ZoomPanel';

export function PrintScreen({route}: ScreenProps<'Print'>): ReactNode {
  const {t} = useTranslation();
  const {plan, setStart, moveOnFrom} = usePrintPlan(route.params.rowIds);
  const finish = useFinishPrint(route.params.rowIds);
  const flow = usePrintFlow(plan, moveOnFrom, finish);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const count = plan.labels.length;
  const isTooLong = count > MAX_LABELS_PER_PRINT;
  const canPrint = count > 0 && !isTooLong && flow.progress === null;

  const savePdfAction: HeaderAction[] =
    plan.kind === 'sheet'
      ? [
          {
            icon: 'file-download-outline',
            label: t('print.savePdf'),
            disabled: !canPrint,
            onPress: () => flow.savePdf(plan),
          },
        ]
      : [];

  return (
    <Screen
      title={t('print.title')}
      actions={savePdfAction}
      footer={
        flow.progress ? (
          <PreparingBar progress={flow.progress} onCancel={flow.cancel} />
        ) : (
          <Button
            icon="printer-outline"
            label={
              count === 0
                ? t('print.title')
                : t(plan.rejected > 0 ? 'print.itemsAlone' : 'queue.print', {
                    count,
                  })
            }
            disabled={!canPrint}
            onPress={flow.print}
          />
        )
      }>
      <View style={[styles.choices, flow.progress && styles.locked]}>
        <StockCard plan={plan} />
        {plan.rejected > 0 && (
          <Notice
            tone="danger"
            text={t('print.rejected', {count: plan.rejected})}
          />
        )}
        {isTooLong && (
          <Notice
            tone="danger"
            text={t('print.tooLong', {max: MAX_LABELS_PER_PRINT})}
          />
        )}
        {count === 0 && plan.rejected > 0 && (
          <EmptyState
            icon="printer-off-outline"
            title={t('print.emptyTitle')}
            text={t('print.emptyText')}
          />
        )}
        {count > 0 && (
          <>
            {plan.kind === 'sheet' ? (
              <SheetPreview
                plan={plan}
                onStartAt={setStart}
                onZoom={setZoomedIndex}
              />
            ) : (
              <StripPreview plan={plan} onZoom={setZoomedIndex} />
            )}
            <PrintOptions plan={plan} />
          </>
        )}
      </View>
      <ZoomPanel plan={plan} index={zoomedIndex} onChange={setZoomedIndex} />
      <ConcernsPanel
        question={flow.concernsQuestion}
        onShow={row => setZoomedIndex(plan.labelRows.indexOf(row))}
      />
      <BluetoothJobPanel step={flow.bluetoothStep} />
      <OutcomePanel question={flow.outcomeQuestion} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: {flexGrow: 1, gap: GAP},
  // A change now would show in the preview but miss the job under way.
  locked: {pointerEvents: 'none', opacity: 0.6},
});
