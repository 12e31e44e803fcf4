import type {AddressText} from '@/entities/address/model/address';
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
  const {name, line1, line2, city, state, pin, phone} = address;
  return [name, line1, line2, city, state, pin, phone];
}

/** The seller's and the customer's words that this label prints. */
export function labelTexts(label: Label): string[] {
  return label.kind === 'item'
    ? [label.text]
    : [...addressTexts(label.snapshot), label.orderRef ?? '', label.note ?? ''];
}

/** The kit serves these labels only, since it opens just the fonts they need. */
export async function loadLabelKit(request: KitRequest): Promise<LabelKit> {
  const {labels, options, fontSource, pinDirectory} = request;
  const fromTexts = options.from ? addressTexts(options.from) : [];
  const texts = labels.flatMap(labelTexts).concat(fromTexts);
  const typesetter = await loadTypesetter(fontSource, texts);
  return {typesetter, options, pinDirectory};
}
