import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useColors} from '@/shared/theme/ColorsProvider';
import {MIN_TOUCH} from '@/shared/theme/metrics';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import type {SheetPlan} from '../model/printPlan';

interface Props {
  visible: boolean;
  plan: SheetPlan;
  onStartAt: (cell: number) => void;
  onClose: () => void;
}

/** The sheet's own rows and columns, each cell large enough for a thumb. */
export function StartPanel({
  visible,
  plan: {sheet, start},
  onStartAt,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();

  function renderCell(cell: number): ReactNode {
    const isStart = cell === start;
    const fill = cell < start ? colors.page : colors.accentFill;
    return (
      <Touchable
        key={cell}
        role="radio"
        aria-checked={isStart}
        onPress={() => {
          onStartAt(cell);
          onClose();
        }}
        style={[
          styles.cell,
          {backgroundColor: isStart ? colors.accent : fill},
        ]}>
        <Text variant="strong" color={isStart ? 'onAccent' : 'text'}>
          {cell}
        </Text>
      </Touchable>
    );
  }

  return (
    <BottomPanel
      visible={visible}
      title={t('print.startTitle')}
      onClose={onClose}>
      <ScrollView horizontal contentContainerStyle={styles.grid}>
        {Array.from({length: sheet.rows}, (_, row) => (
          <View key={row} style={styles.row}>
            {Array.from({length: sheet.cols}, (_, column) =>
              renderCell(row * sheet.cols + column + 1),
            )}
          </View>
        ))}
      </ScrollView>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  grid: {flexGrow: 1, flexDirection: 'column', gap: 4},
  row: {flexDirection: 'row', gap: 4},
  cell: {
    flex: 1,
    minWidth: MIN_TOUCH,
    minHeight: MIN_TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
});
