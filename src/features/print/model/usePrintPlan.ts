import {useMemo, useState} from 'react';
import {useSavedPrinters} from '@/entities/printer/model/usePrinters';
import {useQueueRows} from '@/entities/queue/model/useQueue';
import {useSetting} from '@/entities/settings/model/useSettings';
import {cellCount} from '@/entities/sheet/model/cells';
import type {Sheet} from '@/entities/sheet/model/sheet';
import {
  useCorrection,
  useNextCell,
  useSheet,
} from '@/entities/sheet/model/useSheets';
import {planPrint, type PrintPlan, type Stock} from './printPlan';

interface PlanChoices {
  plan: PrintPlan;
  setStart: (cell: number) => void;
  /** Drops the rows that a part of the job has finished. */
  moveOnFrom: (printedRowIds: string[]) => void;
}

/** The rows and the stock, as the seller's choices now stand. */
export function usePrintPlan(rowIds: string[]): PlanChoices {
  const queueRows = useQueueRows();
  const sheet = useSheet(useSetting('lastSheetId'));
  const printerId = useSetting('lastPrinterId');
  const printer = useSavedPrinters().find(({id}) => id === printerId);
  const correction = useCorrection(sheet.id);
  const cutLines = useSetting('cutLines') && cellCount(sheet) > 1;
  const nextCell = useNextCell(sheet);
  const [waitingIds, setWaitingIds] = useState(() => new Set(rowIds));
  const [chosen, setChosen] = useState<{sheet: Sheet; cell: number} | null>(
    null,
  );
  // Cut lines mean plain paper, so the part-used label sheet is not in the printer.
  const firstFree = cutLines ? 1 : nextCell;
  const start = chosen?.sheet === sheet ? chosen.cell : firstFree;

  const plan = useMemo(() => {
    const stock: Stock = printer
      ? {kind: 'printer', printer}
      : {kind: 'sheet', sheet, start, correction, cutLines};
    return planPrint(
      stock,
      queueRows.filter(row => waitingIds.has(row.id)),
    );
  }, [printer, sheet, start, correction, cutLines, queueRows, waitingIds]);

  return {
    plan,
    setStart: cell => setChosen({sheet, cell}),
    moveOnFrom(printedRowIds) {
      const printed = new Set(printedRowIds);
      setChosen(null);
      setWaitingIds(last => new Set([...last].filter(id => !printed.has(id))));
    },
  };
}
