import {
  ADDRESS_FIELDS,
  type AddressText,
} from '@/entities/address/model/address';
import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import type {FontSource} from '@/shared/device/fontSource';
import {
  loadTypesetter,
  type Typesetter,
} from '@/shared/drawing/text/typesetter';
import type {Label, LabelOptions} from './label';

/** All that drawing needs besides the label. With it, drawing is synchronous. */
export interface LabelKit {
  typesetter: Typesetter;
  options: LabelOptions;
  pinDirectory: PinDirectory;
}

interface KitRequest {
  labels: readonly Label[];
  options: LabelOptions;
  fontSource: FontSource;
  pinDirectory: PinDirectory;
}

export function addressTexts(address: AddressText): string[] {
  return ADDRESS_FIELDS.map(field => address[field]);
}

/** The seller's and the customer's words that this label prints. */
export function labelTexts(label: Label): string[] {
  return label.kind === 'item'
    ? [label.text]
    : [...addressTexts(label.snapshot), label.orderRef ?? '', label.note ?? ''];
}

/** The words that decide which fonts a kit opens. */
export function kitTexts(
  labels: readonly Label[],
  {from}: LabelOptions,
): string[] {
  return labels.flatMap(labelTexts).concat(from ? addressTexts(from) : []);
}

/** The kit serves these labels only, since it opens just the fonts they need. */
export async function loadLabelKit(request: KitRequest): Promise<LabelKit> {
  const {labels, options, fontSource, pinDirectory} = request;
  const typesetter = await loadTypesetter(
    fontSource,
    kitTexts(labels, options),
  );
  return {typesetter, options, pinDirectory};
}
