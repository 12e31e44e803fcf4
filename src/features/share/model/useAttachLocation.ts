import {useState} from 'react';
import {CommonActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {locationOf, type GeoPoint} from '@/entities/address/model/address';
import {labelTitle} from '@/entities/label/model/describeLabel';
import type {AddressLabel} from '@/entities/label/model/label';
import {useQueue, useQueueRows} from '@/entities/queue/model/useQueue';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useThisScreen} from '@/shared/navigation/useThisScreen';
import {useSave} from '@/shared/storage/useSave';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {useToast} from '@/shared/ui/ToastProvider';

export interface AddressRow {
  id: string;
  label: AddressLabel;
}

interface AttachLocation {
  /** The newest first, since a location usually follows its address. */
  rows: AddressRow[];
  attachToRow: (row: AddressRow, point: GeoPoint) => Promise<void>;
  /** Null unless the share arrived while an address was open in Review. */
  attachToReview: ((point: GeoPoint) => void) | null;
}

export function useAttachLocation(): AttachLocation {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const thisScreen = useThisScreen();
  const queue = useQueue();
  const save = useSave();
  const confirm = useConfirm();
  const toast = useToast();
  const [interrupted] = useState(() => navigation.getState().routes.at(-2));
  const rows = useQueueRows()
    .flatMap(({id, label}) => (label.kind === 'address' ? {id, label} : []))
    .reverse();

  async function attachToRow(
    {id, label}: AddressRow,
    point: GeoPoint,
  ): Promise<void> {
    const name = labelTitle(label);
    const isWanted =
      locationOf(label.snapshot) === null ||
      (await confirm({
        title: t('share.replaceTitle'),
        message: t('share.replaceMessage', {name}),
        confirmLabel: t('share.replace'),
      }));
    if (
      isWanted &&
      (await save(() =>
        queue.edit(id, {...label, snapshot: {...label.snapshot, ...point}}),
      ))
    ) {
      toast(t('share.attached', {name}));
      thisScreen.close();
    }
  }

  function attachToReview(sharedLocation: GeoPoint): void {
    navigation.dispatch({
      ...CommonActions.setParams({sharedLocation}),
      source: interrupted?.key,
    });
    toast(t('share.attachedToOpen'));
    thisScreen.close();
  }

  return {
    rows,
    attachToRow,
    attachToReview: interrupted?.name === 'Review' ? attachToReview : null,
  };
}
