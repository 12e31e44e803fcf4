import {useMemo, type ReactNode} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {usePinDirectory} from '@/entities/address/model/pinDirectoryContext';
import {splitAddress} from '@/entities/address/model/split/splitAddress';
import {formatRupees} from '@/shared/lib/format';
import {Notice} from '@/shared/ui/Notice';
import type {ParcelValues} from '../model/parcelForm';
import {MessageCard} from './MessageCard';

interface Props {
  message: string;
  parcel: UseFormReturn<ParcelValues>;
}

/** The customer's message, and what it says that no field shows. */
export function MessageReading({message, parcel}: Props): ReactNode {
  const {t} = useTranslation();
  const pins = usePinDirectory();
  const found = useMemo(() => splitAddress(message, pins), [message, pins]);
  const [payment, location] = useWatch({
    control: parcel.control,
    name: ['payment', 'location'],
  });

  if (found.kind !== 'address') {
    return <MessageCard spans={[{text: message, kind: 'kept'}]} />;
  }
  const {spans, codRupees} = found;
  const linkKind = found.location.kind;

  function applyCod(): void {
    parcel.setValue('payment', 'cod', {shouldDirty: true});
    parcel.setValue('amount', String(codRupees), {shouldDirty: true});
  }

  return (
    <>
      <MessageCard spans={spans} />
      {codRupees !== null && payment === 'none' && (
        <Notice
          tone="doubt"
          icon="cash"
          text={t('review.codOffer', {amount: formatRupees(codRupees)})}
          action={{label: t('review.codApply'), onPress: applyCod}}
        />
      )}
      {(linkKind === 'short-link' || linkKind === 'outside-india') &&
        location === '' && (
          <Notice
            icon="map-marker-off-outline"
            text={t(`review.unusedLocation.${linkKind}`)}
          />
        )}
    </>
  );
}
