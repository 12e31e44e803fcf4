import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {labelTitle} from '@/entities/label/model/describeLabel';
import type {LabelKit} from '@/entities/label/model/labelKit';
import {drawJobPage} from '@/entities/label/model/sheetJob';
import {cellBoxes, cellCount} from '@/entities/sheet/model/cells';
import type {Box} from '@/shared/drawing/drawing';
import {DrawingView} from '@/shared/drawing/DrawingView';
import {PAPER_COLORS, PAPER_SHADOW} from '@/shared/theme/colors';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import type {SheetPlan} from '../model/printPlan';
import {WarningMarker} from './WarningMarker';

interface Props {
  plan: SheetPlan;
  pageIndex: number;
  kit: LabelKit;
  dpPerMm: number;
  onPressCell: (cell: number, labelIndex?: number) => void;
  onZoom: (labelIndex: number) => void;
}

const CELL_NUMBER_DP = 16;

/** One page as it will print, under the sheet's own label edges, which no correction moves. */
export function SheetPage({
  plan,
  pageIndex,
  kit,
  dpPerMm,
  onPressCell,
  onZoom,
}: Props): ReactNode {
  const {t} = useTranslation();
  const page = useMemo(
    () => drawJobPage(plan, pageIndex, kit),
    [plan, pageIndex, kit],
  );
  const firstCell = pageIndex === 0 ? plan.start : 1;
  const marksStart = pageIndex === 0 && cellCount(plan.sheet) > 1;

  function renderCell(box: Box, cell: number): ReactNode {
    const placed = page.labels[cell - firstCell];
    const label = placed && plan.labels[placed.index];
    const place = {
      left: box.xMm * dpPerMm,
      top: box.yMm * dpPerMm,
      width: box.widthMm * dpPerMm,
      height: box.heightMm * dpPerMm,
    };
    const fontSize = Math.min(CELL_NUMBER_DP, place.height * 0.65);
    return (
      <Touchable
        key={cell}
        aria-label={t('print.cell', {
          cell,
          name: label ? labelTitle(label) : t('print.emptyCell'),
        })}
        onPress={() => onPressCell(cell, placed?.index)}
        onLongPress={placed && (() => onZoom(placed.index))}
        style={[
          styles.cell,
          place,
          cell < firstCell && styles.used,
          marksStart && cell === firstCell && styles.start,
        ]}>
        {placed ? (
          <WarningMarker warnings={placed.warnings} />
        ) : (
          <Text
            allowFontScaling={false}
            style={[styles.number, {fontSize, lineHeight: fontSize * 1.3}]}>
            {cell}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.paper}>
      <DrawingView
        drawing={page.drawing}
        widthDp={plan.sheet.pageWmm * dpPerMm}
      />
      {cellBoxes(plan.sheet).map((box, index) => renderCell(box, index + 1))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {alignSelf: 'center', boxShadow: PAPER_SHADOW},
  cell: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: PAPER_COLORS.outline,
  },
  used: {backgroundColor: PAPER_COLORS.blank, borderColor: PAPER_COLORS.paper},
  start: {
    zIndex: 1,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: PAPER_COLORS.accent,
  },
  number: {color: PAPER_COLORS.muted},
});
