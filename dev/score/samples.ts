import * as v from 'valibot';
import {DOUBT_FIELDS} from '@/entities/address/model/address';

const maybeText = v.nullish(v.string());
const texts = v.optional(v.array(v.string()), []);

const wantSchema = v.object({
  name: maybeText,
  pin: maybeText,
  phone: maybeText,
  city: maybeText,
  state: maybeText,
  lat: v.nullish(v.number(), null),
  lng: v.nullish(v.number(), null),
  doubts: v.array(v.picklist(DOUBT_FIELDS)),
  keep: texts,
  drop: texts,
});

/** A customer's message with every answer, or a bare address with its PIN and state. */
export const sampleSchema = v.union([
  v.object({text: v.string(), id: v.optional(v.string()), want: wantSchema}),
  v.object({text: v.string(), pin: v.string(), state: v.string()}),
]);

export type Want = v.InferOutput<typeof wantSchema>;
export type Sample = v.InferOutput<typeof sampleSchema>;
