import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {locationText} from '@/entities/address/model/draft/locationText';
import {findLocation} from '@/entities/address/model/findLocation';
import {labelTitle} from '@/entities/label/model/describeLabel';
import type {AddressLabel} from '@/entities/label/model/label';
import {LabelRow} from '@/entities/label/ui/LabelRow';
import {useQueue, useQueueRows} from '@/entities/queue/model/useQueue';
import type {ScreenProps} from '@/shared/navigation/screenProps';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useSave} from '@/shared/storage/useSave';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Notice} from '@/shared/ui/Notice';
import {Screen, screenContent} from '@/shared/ui/Screen';
import {useToast} from '@/shared/ui/ToastProvider';

/** A location that was shared on its own, and the addresses that it could belong to. */
export function AttachLocationScreen({
  route,
}: ScreenProps<'AttachLocation'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const queue = useQueue();
  const save = useSave();
  const toast = useToast();
  const location = findLocation(route.params.text);
  const newestFirst = useQueueRows()
    .flatMap(({id, label}) => (label.kind === 'address' ? {id, label} : []))
    .reverse();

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
  if (newestFirst.length === 0) {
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

  async function attach(id: string, label: AddressLabel): Promise<void> {
    if (
      await save(() =>
        queue.edit(id, {...label, snapshot: {...label.snapshot, ...point}}),
      )
    ) {
      toast(t('share.attached', {name: labelTitle(label)}));
      navigation.goBack();
    }
  }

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
        data={newestFirst}
        contentContainerStyle={screenContent}
        renderItem={({item: {id, label}}) => (
          <Card flush>
            <LabelRow label={label} onPress={() => attach(id, label)} />
          </Card>
        )}
      />
    </Screen>
  );
}
