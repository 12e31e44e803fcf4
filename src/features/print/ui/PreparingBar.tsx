import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP} from '@/shared/theme/metrics';
import {Button} from '@/shared/ui/Button';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import type {Progress} from '../model/usePreparation';

interface Props {
  progress: Progress;
  onCancel: () => void;
}

export function PreparingBar({
  progress: {task, done, total},
  onCancel,
}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.progress}>
        <ProgressBar
          label={t(`print.${task}`, {number: Math.min(done + 1, total), total})}
          done={done}
          total={total}
        />
      </View>
      <Button kind="soft" label={t('printers.job.stop')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: GAP},
  progress: {flex: 1},
});
