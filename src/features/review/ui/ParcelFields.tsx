import type {ReactNode} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Address} from '@/entities/address/model/address';
import {addressUrl} from '@/entities/label/model/mapUrl';
import {LocationField} from '@/entities/label/ui/LocationField';
import {COPIES} from '@/entities/queue/model/queueRow';
import {CountStepper} from '@/shared/ui/CountStepper';
import {FormField} from '@/shared/ui/FormField';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import {Segmented} from '@/shared/ui/Segmented';
import {PAYMENT_CHOICES, type ParcelValues} from '../model/parcelForm';

interface Props {
  parcel: UseFormReturn<ParcelValues>;
  address: Address;
  /** False for an address book entry, which has a location but no payment. */
  isParcel: boolean;
}

export function ParcelFields({parcel, address, isParcel}: Props): ReactNode {
  const {t} = useTranslation();
  const {control} = parcel;
  const [payment, amount, copies] = useWatch({
    control,
    name: ['payment', 'amount', 'copies'],
  });

  return (
    <>
      {isParcel && (
        <>
          <SectionTitle>{t('review.parcel')}</SectionTitle>
          <Segmented
            label={t('review.payment')}
            options={PAYMENT_CHOICES.map(value => ({
              value,
              label: t(`review.pay.${value}`),
            }))}
            value={payment}
            onChange={value =>
              parcel.setValue('payment', value, {shouldDirty: true})
            }
          />
          {payment === 'cod' && (
            <FormField
              control={control}
              name="amount"
              label={t('review.amount')}
              keyboardType="number-pad"
              inDoubt={amount === ''}
            />
          )}
          <FormField
            control={control}
            name="orderRef"
            label={t('review.orderRef')}
            autoCapitalize="characters"
          />
          <FormField
            control={control}
            name="note"
            label={t('review.note')}
            wraps
          />
          <CountStepper
            label={t('queue.copies')}
            value={copies}
            limits={COPIES}
            onChange={value =>
              parcel.setValue('copies', value, {shouldDirty: true})
            }
          />
        </>
      )}
      <SectionTitle>{t('review.map')}</SectionTitle>
      <LocationField
        control={control}
        name="location"
        label={t('review.location')}
        fallbackUrl={addressUrl(address)}
      />
    </>
  );
}
