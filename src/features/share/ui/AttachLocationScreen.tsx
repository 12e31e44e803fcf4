import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {locationText} from '@/entities/address/model/draft/locationText';
import {findLocation} from '@/entities/address/model/findLocation';
import {LabelRow} from '@/entities/label/ui/LabelRow';
import type {ScreenProps} from '@/shared/navigation/screenProps';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {Notice} from '@/shared/ui/Notice';
import {Screen, screenContent} from '@/shared/ui/Screen';
import {useAttachLocation} from '../model/useAttachLocation';

/** A location that was shared on its own, and the addresses that it could belong to. */
export function AttachLocationScreen({
  route,
}: ScreenProps<'AttachLocation'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {rows, attachToRow, attachToReview} = useAttachLocation();
  const location = findLocation(route.params.text);

  if (location.kind !== 'found') {
    return (
      <Screen
        title={t('share.title')}
        footer={
          <Button
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        }>
        <EmptyState
          icon="map-marker-off-outline"
          title={t('share.unusableTitle')}
          text={t(`address.locationError.${location.kind}`)}
        />
      </Screen>
    );
  }
  if (rows.length === 0 && !attachToReview) {
    return (
      <Screen
        title={t('share.title')}
        footer={
          <Button
            label={t('paste.title')}
            onPress={() => navigation.push('Paste')}
          />
        }>
        <EmptyState
          icon="map-marker-outline"
          title={t('share.noAddressTitle')}
          text={t('share.noAddressText')}
        />
      </Screen>
    );
  }
  const {point} = location;
  const openAddress = attachToReview && (
    <Card flush>
      <ListRow
        icon="pencil-outline"
        title={t('share.openAddress')}
        onPress={() => attachToReview(point)}
      />
    </Card>
  );

  return (
    <Screen
      fixed
      title={t('share.title')}
      pinned={
        <Notice
          icon="map-marker-outline"
          text={t('share.whose', {point: locationText(point)})}
        />
      }>
      <FlatList
        data={rows}
        contentContainerStyle={screenContent}
        ListHeaderComponent={openAddress ?? undefined}
        renderItem={({item}) => (
          <Card flush>
            <LabelRow
              label={item.label}
              onPress={() => attachToRow(item, point)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
