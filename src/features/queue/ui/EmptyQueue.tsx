import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSetting} from '@/entities/settings/model/useSettings';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {UnreadDataNotice} from '@/shared/storage/UnreadDataNotice';
import {useColors} from '@/shared/theme/ColorsProvider';
import {GUTTER} from '@/shared/theme/metrics';
import {Card} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {ParcelPicture} from '@/shared/ui/ParcelPicture';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {AddChoices} from './AddChoices';

export function EmptyQueue(): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useStackNavigation();
  const from = useSetting('from');

  return (
    <Screen title={t('app.name')}>
      <UnreadDataNotice />
      <View style={styles.welcome}>
        <ParcelPicture width={148} />
        <Text role="heading" variant="display" centered style={styles.title}>
          {t('queue.emptyTitle')}
        </Text>
        <Text color="muted" centered>
          {t('queue.emptyText')}
        </Text>
      </View>
      <AddChoices onChoose={route => navigation.navigate(route)} />
      {from === null && (
        <Card flush style={{backgroundColor: colors.accentFill}}>
          <ListRow
            icon="storefront-outline"
            title={t('queue.addShop')}
            detail={t('queue.addShopDetail')}
            onPress={() => navigation.navigate('FromAddress')}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    maxHeight: 340,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
  },
  title: {marginTop: GUTTER},
});
