import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '@/shared/theme/metrics';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {OrdersPicture} from './OrdersPicture';

interface Props {
  done: number;
  total: number;
}

export function ProgressStep({done, total}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('importing.title')}>
      <View style={styles.body}>
        <OrdersPicture />
        <Text aria-live="polite" variant="title" centered>
          {t('importing.importing')}
        </Text>
        <ProgressBar
          label={t('importing.progress', {
            done,
            total,
          })}
          done={done}
          total={total}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flexGrow: 1, justifyContent: 'center', gap: GUTTER, padding: GUTTER},
});
