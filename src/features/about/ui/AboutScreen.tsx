import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP} from '@/shared/theme/metrics';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {ParcelPicture} from '@/shared/ui/ParcelPicture';
import {Screen} from '@/shared/ui/Screen';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import {Text} from '@/shared/ui/Text';
import {version} from '../../../../package.json';

const PROMISES = [
  {key: 'onPhone', icon: 'cellphone-lock'},
  {key: 'offline', icon: 'wifi-off'},
  {key: 'noAccount', icon: 'account-off-outline'},
] as const;

const CREDITS = ['pins', 'sheets', 'fonts', 'icons', 'scanning'] as const;

export function AboutScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <View style={styles.brand}>
        <ParcelPicture width={96} />
        <Text variant="display">{t('app.name')}</Text>
        <Text color="muted">{t('about.version', {version})}</Text>
      </View>
      <SectionTitle>{t('about.privacy')}</SectionTitle>
      <Card>
        {PROMISES.map(({key, icon}) => (
          <View key={key} style={styles.promise}>
            <IconTile icon={icon} tone="success" size={40} />
            <Text style={styles.promiseText}>{t(`about.promise.${key}`)}</Text>
          </View>
        ))}
      </Card>
      <SectionTitle>{t('about.credits')}</SectionTitle>
      <Card>
        {CREDITS.map(key => (
          <View key={key} accessible>
            <Text variant="strong">{t(`about.credit.${key}.what`)}</Text>
            <Text variant="caption" color="muted">
              {t(`about.credit.${key}.who`)}
            </Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', paddingVertical: 8},
  promise: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  promiseText: {flex: 1},
});
