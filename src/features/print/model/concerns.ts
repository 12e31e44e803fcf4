import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import {hasDoubts} from '@/entities/label/model/describeLabel';
import type {LabelOptions} from '@/entities/label/model/label';
import {addressTexts, type LabelKit} from '@/entities/label/model/labelKit';
import type {
  LabelWarning,
  WarnedLabel,
} from '@/entities/label/model/labelWarning';
import {unansweredCod} from '@/entities/label/model/unansweredCod';
import type {QueueRow} from '@/entities/queue/model/queueRow';
import {createBreather} from '@/shared/lib/pause';
import {isStickerStock, type PrintPlan} from './printPlan';

const ROW_CONCERNS = [
  'doubts',
  'cod-unanswered',
  'overflow',
  'missing-glyph',
  'qr-left-out',
] as const;

/** Something to look at before printing, and where it is mended. */
export type Concern =
  | {kind: (typeof ROW_CONCERNS)[number]; rows: QueueRow[]}
  | {kind: 'no-from' | 'from-shortened' | 'from-glyph'; screen: 'FromAddress'}
  | {kind: 'no-shop-location'; screen: 'ShopLocation'};

export function lacksShopLocation(
  {labels}: PrintPlan,
  {qrMode, shopLocation}: LabelOptions,
): boolean {
  return (
    qrMode === 'shop' &&
    !shopLocation &&
    labels.some(label => label.kind === 'address')
  );
}

/** A letter missing from the From address is missing on every label, but is mended once. */
function concernKindOf(
  warning: LabelWarning,
  {from}: LabelOptions,
): Concern['kind'] {
  const fromText = from ? addressTexts(from).join() : '';
  const isInFrom =
    warning.kind === 'missing-glyph' &&
    warning.letters.every(letter => fromText.includes(letter));
  return isInFrom ? 'from-glyph' : warning.kind;
}

/** Each message is split again, so a long job does this in slices. */
async function rowsWithUnansweredCod(
  rows: QueueRow[],
  pins: PinDirectory,
): Promise<QueueRow[]> {
  const breathe = createBreather();
  const unanswered: QueueRow[] = [];
  for (const row of rows) {
    await breathe();
    if (unansweredCod(row.label, pins) !== null) {
      unanswered.push(row);
    }
  }
  return unanswered;
}

export async function findConcerns(
  plan: PrintPlan,
  warned: WarnedLabel[],
  {options, pinDirectory}: LabelKit,
): Promise<Concern[]> {
  const allRows = [...new Set(plan.labelRows)];
  const codRows = await rowsWithUnansweredCod(allRows, pinDirectory);

  function rowsWith(kind: Concern['kind']): QueueRow[] {
    if (kind === 'doubts') {
      return allRows.filter(row => hasDoubts(row.label));
    }
    if (kind === 'cod-unanswered') {
      return codRows;
    }
    const rows = warned
      .filter(({warnings}) =>
        warnings.some(warning => concernKindOf(warning, options) === kind),
      )
      .flatMap(({index}) => plan.labelRows[index] ?? []);
    return [...new Set(rows)];
  }

  const concerns: Concern[] = ROW_CONCERNS.map(kind => ({
    kind,
    rows: rowsWith(kind),
  })).filter(({rows}) => rows.length > 0);
  for (const kind of ['from-shortened', 'from-glyph'] as const) {
    if (rowsWith(kind).length > 0) {
      concerns.push({kind, screen: 'FromAddress'});
    }
  }
  if (!options.from && !isStickerStock(plan)) {
    concerns.push({kind: 'no-from', screen: 'FromAddress'});
  }
  if (lacksShopLocation(plan, options)) {
    concerns.push({kind: 'no-shop-location', screen: 'ShopLocation'});
  }
  return concerns;
}
