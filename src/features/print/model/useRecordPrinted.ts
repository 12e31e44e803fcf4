import {useHistory} from '@/entities/history/model/useHistory';
import {placementOf} from '@/entities/label/model/sheetJob';
import {usePrinters} from '@/entities/printer/model/usePrinters';
import type {QueueRow} from '@/entities/queue/model/queueRow';
import {useQueue} from '@/entities/queue/model/useQueue';
import {nextFreeCell, type LabelRange} from '@/entities/sheet/model/placement';
import {useSheets} from '@/entities/sheet/model/useSheets';
import {useSheetWords} from '@/entities/sheet/ui/useSheetWords';
import {useSave} from '@/shared/storage/useSave';
import type {PrintPlan} from './printPlan';

/** How many copies of each row lie in a range of the plan. */
function copiesIn(
  {labelRows}: PrintPlan,
  {first, end}: LabelRange,
): Map<QueueRow, number> {
  const copies = new Map<QueueRow, number>();
  labelRows
    .slice(first, end)
    .forEach(row => copies.set(row, (copies.get(row) ?? 0) + 1));
  return copies;
}

/**
 * Saves, in one commit, all that follows from some labels having printed.
 * It gives the ids of the rows that are now finished, or null if saving failed.
 */
export function useRecordPrinted(): (
  plan: PrintPlan,
  range: LabelRange,
) => Promise<string[] | null> {
  const queue = useQueue();
  const history = useHistory();
  const sheets = useSheets();
  const printers = usePrinters();
  const sheetWords = useSheetWords();
  const save = useSave();

  return async (plan, range) => {
    const rest = {first: range.end, end: plan.labels.length};
    const printed = [...copiesIn(plan, range)];
    const copiesLeft = copiesIn(plan, rest);
    const finishedIds = printed.flatMap(([row]) =>
      copiesLeft.has(row) ? [] : row.id,
    );

    const isSaved = await save(() => {
      queue.markPrinted(finishedIds);
      queue.markWaiting(
        new Map([...copiesLeft].map(([{id}, copies]) => [id, copies])),
      );
      history.record(
        printed.map(([{label}, copies]) => ({label, copies})),
        plan.kind === 'sheet' ? sheetWords.name(plan.sheet) : plan.printer.name,
      );
      if (plan.kind === 'printer') {
        printers.save(plan.printer);
      } else if (!plan.cutLines) {
        sheets.setNextCell(
          plan.sheet.id,
          nextFreeCell({...placementOf(plan), labelCount: range.end}),
        );
      }
    });
    return isSaved ? finishedIds : null;
  };
}
