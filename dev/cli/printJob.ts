import * as v from 'valibot';
import {MAX_MESSAGE_LENGTH} from '@/entities/address/model/split/message';
import {
  DEFAULT_LABEL_OPTIONS as DEFAULTS,
  ITEM_TEXT_POSITIONS,
  MAX_COD_RUPEES,
  MAX_ITEM_TEXT_PT,
  MIN_ITEM_TEXT_PT,
  QR_MODES,
  type Label,
  type Payment,
} from '@/entities/label/model/label';
import {addressTexts} from '@/entities/label/model/labelKit';
import {
  MAX_OFFSET_MM,
  MAX_SCALE,
  MIN_SCALE,
} from '@/entities/sheet/model/correction';
import {integerBetween, numberWithin} from '@/shared/storage/schemas';

function paymentOf(
  kind: Payment['kind'] | null,
  rupees: number | null,
): Payment | undefined {
  if (kind === 'cod' || rupees !== null) {
    return {kind: 'cod', rupees};
  }
  return kind ? {kind} : undefined;
}

const words = v.pipe(
  v.string(),
  v.maxLength(
    MAX_MESSAGE_LENGTH,
    `It is over ${MAX_MESSAGE_LENGTH} letters long`,
  ),
  v.trim(),
);
const text = v.nullish(words, '');
const offset = v.nullish(
  numberWithin({min: -MAX_OFFSET_MM, max: MAX_OFFSET_MM}),
  0,
);
const scale = v.nullish(numberWithin({min: MIN_SCALE, max: MAX_SCALE}), 1);

const address = v.object({
  name: text,
  line1: text,
  line2: text,
  city: text,
  state: text,
  pin: text,
  phone: text,
  lat: v.nullish(numberWithin({min: -90, max: 90}), () => undefined),
  lng: v.nullish(numberWithin({min: -180, max: 180}), () => undefined),
});

const addressRow = v.pipe(
  v.strictObject({
    address,
    codRupees: v.nullish(integerBetween(1, MAX_COD_RUPEES), null),
    payment: v.nullish(v.picklist(['prepaid', 'cod']), null),
    orderRef: text,
    note: text,
  }),
  v.check(
    row => addressTexts(row.address).some(Boolean),
    'Its address is empty',
  ),
  v.check(
    row => row.payment !== 'prepaid' || row.codRupees === null,
    'It cannot be both prepaid and COD',
  ),
  v.transform((row): Label => ({
    kind: 'address',
    snapshot: {...row.address, doubts: []},
    payment: paymentOf(row.payment, row.codRupees),
    orderRef: row.orderRef,
    note: row.note,
  })),
);

const itemRow = v.pipe(
  v.strictObject({item: v.pipe(words, v.nonEmpty('It is empty'))}),
  v.transform(({item}): Label => ({kind: 'item', text: item})),
);

const row = v.lazy(input =>
  input instanceof Object && 'item' in input ? itemRow : addressRow,
);

const jobSchema = v.strictObject({
  sheet: v.string(),
  rows: v.pipe(v.array(row), v.nonEmpty('There is nothing to print')),
  start: v.nullish(v.number(), 1),
  offsetXmm: offset,
  offsetYmm: offset,
  scaleX: scale,
  scaleY: scale,
  cutLines: v.nullish(v.boolean(), false),
  qr: v.nullish(v.picklist(QR_MODES), DEFAULTS.qrMode),
  from: v.nullish(address, null),
  logo: text,
  itemTextPt: v.nullish(
    integerBetween(MIN_ITEM_TEXT_PT, MAX_ITEM_TEXT_PT),
    DEFAULTS.itemTextPt,
  ),
  itemTextPos: v.nullish(v.picklist(ITEM_TEXT_POSITIONS), DEFAULTS.itemTextPos),
});

export type PrintJob = v.InferOutput<typeof jobSchema>;

/** "row 2, address, pin", with rows counted from 1. */
function placeOf({path}: v.BaseIssue<unknown>): string {
  const keys = path?.map(({key}) => (typeof key === 'number' ? key + 1 : key));
  return keys?.join(', ').replace('rows, ', 'row ') ?? 'the file';
}

export function parsePrintJob(json: string): PrintJob {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), jobSchema),
    json,
    {abortEarly: true},
  );
  if (!result.success) {
    const [issue] = result.issues;
    const cause = issue.input === undefined ? 'It is missing' : issue.message;
    throw new Error(`The job is not valid at ${placeOf(issue)}. ${cause}.`);
  }
  return result.output;
}
