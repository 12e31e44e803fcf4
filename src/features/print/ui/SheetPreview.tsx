import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {countJobPages, placementOf} from '@/entities/label/model/sheetJob';
import {WithLabelKit} from '@/entities/label/ui/WithLabelKit';
import {useLabelOptions} from '@/entities/settings/model/useSettings';
import {cellCount} from '@/entities/sheet/model/cells';
import {rangeOnPage} from '@/entities/sheet/model/placement';
import {GAP, MIN_TOUCH} from '@/shared/theme/metrics';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import {useWidth} from '@/shared/ui/useWidth';
import type {SheetPlan} from '../model/printPlan';
import {Pager} from './Pager';
import {SheetPage} from './SheetPage';
import {StartPanel} from './StartPanel';

interface Props {
  plan: SheetPlan;
  onStartAt: (cell: number) => void;
  onZoom: (labelIndex: number) => void;
}

/** Leaves the pager and the options in view on an ordinary phone. */
const MAX_PAGE_HEIGHT_DP = 380;
/** A smaller cell is too easy to miss, so the start is then picked from a large grid. */
const MIN_CELL_DP = 40;

export function SheetPreview({plan, onStartAt, onZoom}: Props): ReactNode {
  const {t} = useTranslation();
  const options = useLabelOptions();
  const [roomDp, onLayout] = useWidth();
  const [turnedTo, setTurnedTo] = useState(0);
  const [isPickingStart, setPickingStart] = useState(false);
  const {sheet, start} = plan;
  const total = countJobPages(plan);
  const pageIndex = Math.min(turnedTo, total - 1);
  const {first, end} = rangeOnPage(placementOf(plan), pageIndex);
  const dpPerMm = Math.min(
    roomDp / sheet.pageWmm,
    MAX_PAGE_HEIGHT_DP / sheet.pageHmm,
  );
  const hasSmallCells =
    Math.min(sheet.labelWmm, sheet.labelHmm) * dpPerMm < MIN_CELL_DP;

  function pressCell(cell: number, labelIndex?: number): void {
    if (pageIndex === 0 && hasSmallCells) {
      setPickingStart(true);
    } else if (pageIndex === 0 && cell !== start) {
      onStartAt(cell);
    } else if (labelIndex !== undefined) {
      onZoom(labelIndex);
    }
  }

  return (
    <View onLayout={onLayout} style={styles.preview}>
      {cellCount(sheet) > 1 && (
        <View style={styles.start}>
          <Touchable
            onPress={() => setPickingStart(true)}
            style={styles.startText}>
            <Text aria-live="polite" variant="label" color="muted">
              {t('print.startsAt', {cell: start})}
            </Text>
          </Touchable>
          {start > 1 && (
            <Button
              kind="plain"
              label={t('print.newSheet')}
              onPress={() => onStartAt(1)}
            />
          )}
        </View>
      )}
      <View style={[styles.page, {minHeight: sheet.pageHmm * dpPerMm}]}>
        <WithLabelKit labels={plan.labels.slice(first, end)} options={options}>
          {kit => (
            <SheetPage
              plan={plan}
              pageIndex={pageIndex}
              kit={kit}
              dpPerMm={dpPerMm}
              onPressCell={pressCell}
              onZoom={onZoom}
            />
          )}
        </WithLabelKit>
      </View>
      <Pager
        label={t('print.page', {number: pageIndex + 1, total})}
        index={pageIndex}
        count={total}
        onChange={setTurnedTo}
        onZoom={() => onZoom(first)}
      />
      <StartPanel
        visible={isPickingStart}
        plan={plan}
        onStartAt={onStartAt}
        onClose={() => setPickingStart(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {gap: 4},
  start: {
    minHeight: MIN_TOUCH,
    marginTop: -GAP,
    marginBottom: -4,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
  },
  startText: {flex: 1, minHeight: MIN_TOUCH, justifyContent: 'center'},
  page: {justifyContent: 'center'},
});
