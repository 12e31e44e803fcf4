import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP, GUTTER} from '@/shared/theme/metrics';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import type {Action} from '@/shared/ui/Touchable';
import {MAX_FILE_MB, MAX_ROWS} from '../model/file/refusal';
import {OrdersPicture} from './OrdersPicture';

const SOURCES = [
  {source: 'shops', icon: 'storefront-outline'},
  {source: 'couriers', icon: 'truck-outline'},
  {source: 'own', icon: 'table-edit'},
] as const;

export function ChooseStep({onChooseFile}: {onChooseFile: Action}): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('importing.title')}
      footer={
        <Button
          label={t('importing.chooseFile')}
          icon="folder-open-outline"
          onPress={onChooseFile}
        />
      }>
      <View style={styles.body}>
        <OrdersPicture />
        <View>
          <Text role="heading" variant="title" centered>
            {t('importing.invite')}
          </Text>
          <Text color="muted" centered>
            {t('importing.inviteText')}
          </Text>
        </View>
        <Card>
          {SOURCES.map(({source, icon}) => (
            <View key={source} style={styles.source}>
              <Icon name={icon} size={22} color="accent" />
              <Text variant="caption" style={styles.sourceText}>
                {t(`importing.sources.${source}`)}
              </Text>
            </View>
          ))}
        </Card>
        <Text variant="caption" color="muted" centered>
          {t('importing.limits', {
            maxRows: MAX_ROWS,
            maxMb: MAX_FILE_MB,
          })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flexGrow: 1, justifyContent: 'center', gap: GUTTER},
  source: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  sourceText: {flex: 1},
});
