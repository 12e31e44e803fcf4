import {useState, type ReactNode} from 'react';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {shallow} from 'zustand/shallow';
import {DEFAULT_SHEET} from '@/entities/sheet/model/builtInSheets';
import {cellCount} from '@/entities/sheet/model/cells';
import {overhangOf, type Measure} from '@/entities/sheet/model/layoutRules';
import {formatMm} from '@/entities/sheet/model/millimetres';
import type {SheetLayout} from '@/entities/sheet/model/sheet';
import {isStickerSized} from '@/entities/sheet/model/stickerSize';
import {Badge, type BadgeProps} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import {LayoutDrawing} from './LayoutDrawing';

interface Props {
  layout: SheetLayout | null;
  focused: Measure | null;
}

/** With the keyboard up, a small phone has room for little more than this and one field. */
const DRAWING_DP = {withKeyboard: 64, alone: 148};

function verdictsOn(layout: SheetLayout, t: TFunction): BadgeProps[] {
  const {tooWideMm, tooTallMm} = overhangOf(layout);
  const faults = [
    tooWideMm > 0 && t('sheetEditor.tooWide', {mm: formatMm(tooWideMm)}),
    tooTallMm > 0 && t('sheetEditor.tooTall', {mm: formatMm(tooTallMm)}),
  ].filter(fault => fault !== false);
  return faults.length > 0
    ? faults.map(label => ({
        label,
        tone: 'danger',
        icon: 'alert-circle-outline',
      }))
    : [
        {
          label: t('sheetEditor.fits', {count: cellCount(layout)}),
          tone: 'success',
          icon: 'check',
        },
      ];
}

/** The live drawing, whether the labels fit, and what the focused measure means. */
export function LayoutCard({layout, focused}: Props): ReactNode {
  const {t} = useTranslation();
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);
  const sizeDp = isTyping ? DRAWING_DP.withKeyboard : DRAWING_DP.alone;
  // While a field is half typed, the drawing keeps its last good shape.
  const [drawn, setDrawn] = useState<SheetLayout>(DEFAULT_SHEET);
  if (layout && !shallow(layout, drawn)) {
    setDrawn(layout);
  }
  const isSticker =
    layout !== null && isStickerSized(layout.labelWmm, layout.labelHmm);

  return (
    <Card style={styles.card}>
      <View style={!layout && styles.unfinished}>
        <LayoutDrawing layout={drawn} focused={focused} sizeDp={sizeDp} />
      </View>
      <View aria-live="polite" style={styles.words}>
        {layout &&
          verdictsOn(layout, t).map(verdict => (
            <Badge key={verdict.label} {...verdict} />
          ))}
        {isSticker && !isTyping && (
          <Badge tone="neutral" label={t('sheetEditor.itemsOnly')} />
        )}
        {!(isTyping && layout) && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {t(`sheetEditor.about.${focused ?? 'none'}`)}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 4, padding: 8},
  unfinished: {opacity: 0.6},
  words: {flex: 1, alignItems: 'flex-start', gap: 4},
});
