import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {labelTitle} from '@/entities/label/model/describeLabel';
import type {Label} from '@/entities/label/model/label';
import type {LabelKit} from '@/entities/label/model/labelKit';
import {WithLabelKit} from '@/entities/label/ui/WithLabelKit';
import {TEAR_FEED_MM} from '@/entities/printer/model/escPos';
import {RECEIPT_WIDTHS, type Printer} from '@/entities/printer/model/printer';
import {drawPrinterLabel} from '@/entities/printer/model/printerLabel';
import {useLabelOptions} from '@/entities/settings/model/useSettings';
import {DrawingView} from '@/shared/drawing/DrawingView';
import {PAPER_COLORS, PAPER_SHADOW} from '@/shared/theme/colors';
import {Touchable} from '@/shared/ui/Touchable';
import {useWidth} from '@/shared/ui/useWidth';
import type {PrinterPlan} from '../model/printPlan';
import {Pager} from './Pager';
import {WarningMarker} from './WarningMarker';

interface Props {
  plan: PrinterPlan;
  onZoom: (labelIndex: number) => void;
}

const LABELS_IN_VIEW = 3;
/** About two thirds of life size, so that 58 mm paper looks narrower than 80 mm. */
const MAX_DP_PER_MM = 3.8;
/** The backing that shows on each side of a roll's labels. */
const ROLL_BACKING_MM = 2;

function stripSizeOf({kind, roll}: Printer): {
  paperMm: number;
  printedMm: number;
  gapMm: number;
} {
  return kind === 'labelRoll'
    ? {
        paperMm: roll.widthMm + 2 * ROLL_BACKING_MM,
        printedMm: roll.widthMm,
        gapMm: roll.gapMm,
      }
    : {...RECEIPT_WIDTHS[kind], gapMm: TEAR_FEED_MM};
}

/** A stretch of the paper that will come out of a Bluetooth printer. */
export function StripPreview({
  plan: {printer, labels},
  onZoom,
}: Props): ReactNode {
  const {t} = useTranslation();
  const options = useLabelOptions();
  const [roomDp, onLayout] = useWidth();
  const [turnedTo, setTurnedTo] = useState(0);
  const stretchCount = Math.ceil(labels.length / LABELS_IN_VIEW);
  const stretchIndex = Math.min(turnedTo, stretchCount - 1);
  const first = stretchIndex * LABELS_IN_VIEW;
  const shown = labels.slice(first, first + LABELS_IN_VIEW);
  const {paperMm, printedMm, gapMm} = stripSizeOf(printer);
  const dpPerMm = Math.min(MAX_DP_PER_MM, roomDp / paperMm);
  const isRoll = printer.kind === 'labelRoll';

  function renderLabel(label: Label, index: number, kit: LabelKit): ReactNode {
    const {drawing, warnings} = drawPrinterLabel(printer, label, kit);
    return (
      <Touchable
        key={index}
        aria-label={t('print.cell', {cell: index + 1, name: labelTitle(label)})}
        onPress={() => onZoom(index)}
        style={[
          styles.piece,
          isRoll ? styles.backing : styles.receipt,
          {width: paperMm * dpPerMm, paddingVertical: (gapMm * dpPerMm) / 2},
        ]}>
        <View style={isRoll && styles.dieCut}>
          <DrawingView drawing={drawing} widthDp={printedMm * dpPerMm} />
        </View>
        <WarningMarker warnings={warnings} />
      </Touchable>
    );
  }

  return (
    <View onLayout={onLayout}>
      <Pager
        label={t('print.stretch', {
          first: first + 1,
          last: first + shown.length,
          total: labels.length,
          count: shown.length,
        })}
        index={stretchIndex}
        count={stretchCount}
        onChange={setTurnedTo}
        onZoom={() => onZoom(first)}
      />
      <WithLabelKit labels={shown} options={options}>
        {kit => (
          <View style={styles.strip}>
            {shown.map((label, step) => renderLabel(label, first + step, kit))}
          </View>
        )}
      </WithLabelKit>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {alignSelf: 'center', marginVertical: 8, boxShadow: PAPER_SHADOW},
  piece: {alignItems: 'center'},
  receipt: {
    backgroundColor: PAPER_COLORS.paper,
    borderBottomWidth: 1,
    borderStyle: 'dashed',
    borderColor: PAPER_COLORS.outline,
  },
  backing: {backgroundColor: PAPER_COLORS.outline},
  dieCut: {borderRadius: 8, overflow: 'hidden'},
});
