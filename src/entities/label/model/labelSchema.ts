import * as v from 'valibot';
import {addressSchema} from '@/entities/address/model/addressSchema';
import {integerBetween} from '@/shared/storage/schemas';
import {MAX_COD_RUPEES, type Label} from './label';

const paymentSchema = v.variant('kind', [
  v.object({kind: v.literal('prepaid')}),
  v.object({
    kind: v.literal('cod'),
    rupees: v.nullable(integerBetween(1, MAX_COD_RUPEES)),
  }),
]);

export const labelSchema: v.GenericSchema<Label> = v.variant('kind', [
  v.object({
    kind: v.literal('address'),
    snapshot: addressSchema,
    addressId: v.optional(v.string()),
    payment: v.optional(paymentSchema),
    orderRef: v.optional(v.string()),
    note: v.optional(v.string()),
    message: v.optional(v.string()),
  }),
  v.object({kind: v.literal('item'), text: v.string()}),
]);
