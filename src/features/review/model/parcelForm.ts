import type {TFunction} from 'i18next';
import * as yup from 'yup';
import {locationOf, type Address} from '@/entities/address/model/address';
import {cleanField} from '@/entities/address/model/cleanText';
import {
  locationRule,
  locationText,
  pointIn,
} from '@/entities/address/model/draft/locationText';
import {MAX_FIELD_LENGTH} from '@/entities/address/model/draft/useAddressEditor';
import {
  MAX_COD_RUPEES,
  type AddressLabel,
  type Payment,
} from '@/entities/label/model/label';
import {formatRupees} from '@/shared/lib/format';
import {textRule} from '@/shared/lib/formRules';
import {isWithin, toAsciiDigits} from '@/shared/lib/numbers';
import type {Subject} from './useReviewSubject';

export const PAYMENT_CHOICES = ['none', 'prepaid', 'cod'] as const;

/** All that Review edits besides the written address, as it is typed. */
export interface ParcelValues {
  payment: (typeof PAYMENT_CHOICES)[number];
  amount: string;
  orderRef: string;
  note: string;
  location: string;
  copies: number;
}

/** A comma must group thousands, so that "14,50" is not taken for 1450. */
const WHOLE_RUPEES = /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.0*)?$/;
const RUPEE_MARKS = /^(₹|rs\.?)|\/-$|\s/gi;

function parseRupees(text: string): number {
  const amount = toAsciiDigits(text).trim().replace(RUPEE_MARKS, '');
  return WHOLE_RUPEES.test(amount) ? Number(amount.replaceAll(',', '')) : NaN;
}

export function parcelRules(t: TFunction): yup.ObjectSchema<ParcelValues> {
  const shortText = textRule(MAX_FIELD_LENGTH, t);
  const codAmount = yup
    .string()
    .defined()
    .test(
      'rupees',
      t('review.amountError', {max: formatRupees(MAX_COD_RUPEES)}),
      text =>
        text === '' ||
        isWithin(parseRupees(text), {min: 1, max: MAX_COD_RUPEES}),
    );
  return yup.object({
    payment: yup.string().oneOf(PAYMENT_CHOICES).defined(),
    amount: yup
      .string()
      .defined()
      .when('payment', {is: 'cod', then: () => codAmount}),
    orderRef: shortText,
    note: shortText,
    location: locationRule(t),
    copies: yup.number().defined(),
  });
}

export function parcelValuesOf(
  {label, sharedLocation, copies = 1}: Subject,
  offeredRupees: number | null,
): ParcelValues {
  const payment = label?.payment;
  return {
    payment: payment?.kind ?? 'none',
    amount: String(
      (payment?.kind === 'cod' ? payment.rupees : offeredRupees) ?? '',
    ),
    orderRef: label?.orderRef ?? '',
    note: label?.note ?? '',
    location: locationText(sharedLocation ?? locationOf(label?.snapshot ?? {})),
    copies,
  };
}

function paymentOf({payment, amount}: ParcelValues): Payment | undefined {
  if (payment === 'cod') {
    return {kind: 'cod', rupees: amount === '' ? null : parseRupees(amount)};
  }
  return payment === 'prepaid' ? {kind: 'prepaid'} : undefined;
}

export function labelOf(address: Address, values: ParcelValues): AddressLabel {
  return {
    kind: 'address',
    snapshot: {...address, ...pointIn(values.location)},
    payment: paymentOf(values),
    orderRef: cleanField(values.orderRef) || undefined,
    note: cleanField(values.note) || undefined,
  };
}
