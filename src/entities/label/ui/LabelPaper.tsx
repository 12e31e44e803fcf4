import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Drawing} from '@/shared/drawing/drawing';
import {DrawingView} from '@/shared/drawing/DrawingView';
import {PAPER_COLORS} from '@/shared/theme/colors';
import {useWidth} from '@/shared/ui/useWidth';

interface Props {
  drawing: Drawing;
  /** Read out by screen readers. */
  name: string;
  maxHeightDp: number;
}

/** One label, as large as the width and the given height allow. */
export function LabelPaper({drawing, name, maxHeightDp}: Props): ReactNode {
  const [roomDp, onLayout] = useWidth();
  const widthDp = Math.min(
    roomDp - 2,
    (maxHeightDp * drawing.widthMm) / drawing.heightMm,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      onLayout={onLayout}
      style={styles.room}>
      <View style={styles.paper}>
        <DrawingView drawing={drawing} widthDp={widthDp} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {alignItems: 'center'},
  paper: {
    borderRadius: 8,
    borderWidth: 1,
    borderColor: PAPER_COLORS.outline,
    overflow: 'hidden',
  },
});
