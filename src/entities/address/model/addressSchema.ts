import * as v from 'valibot';
import {finiteNumber} from '@/shared/storage/schemas';
import {DOUBT_FIELDS, DOUBT_REASONS} from './address';

export const geoPointSchema = v.object({lat: finiteNumber, lng: finiteNumber});

export const addressTextSchema = v.object({
  name: v.string(),
  line1: v.string(),
  line2: v.string(),
  city: v.string(),
  state: v.string(),
  pin: v.string(),
  phone: v.string(),
});

const doubtSchema = v.object({
  field: v.picklist(DOUBT_FIELDS),
  reason: v.picklist(DOUBT_REASONS),
  candidates: v.array(v.string()),
});

export const addressSchema = v.object({
  ...addressTextSchema.entries,
  ...v.partial(geoPointSchema).entries,
  doubts: v.array(doubtSchema),
});
