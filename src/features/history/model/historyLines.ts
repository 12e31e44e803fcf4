import dayjs from 'dayjs';
import {addressSearchText} from '@/entities/address/model/describeAddress';
import type {PrintedLabel} from '@/entities/history/model/historyStore';

/** The list is flat, so that a job of 2,000 labels scrolls like any other. */
export type HistoryLine = {id: string} & (
  | {kind: 'day'; printedAt: string}
  | {kind: 'job'; printedAt: string; printedOn: string; labels: PrintedLabel[]}
  | {kind: 'label'; printed: PrintedLabel}
);

export function printedSearchText({label}: PrintedLabel): string {
  return label.kind === 'item'
    ? label.text
    : `${addressSearchText(label.snapshot)} ${label.orderRef ?? ''}`;
}

/** Puts a line for its day and its job above labels that come newest job first. */
export function historyLines(
  printedLabels: readonly PrintedLabel[],
): HistoryLine[] {
  const lines: HistoryLine[] = [];
  let job: PrintedLabel[] = [];

  for (const printed of printedLabels) {
    const {id, jobId, printedAt, printedOn} = printed;
    const [previous] = job;
    if (previous?.jobId !== jobId) {
      if (!previous || !dayjs(printedAt).isSame(previous.printedAt, 'day')) {
        lines.push({kind: 'day', id: printedAt, printedAt});
      }
      job = [];
      lines.push({kind: 'job', id: jobId, printedAt, printedOn, labels: job});
    }
    job.push(printed);
    lines.push({kind: 'label', id, printed});
  }
  return lines;
}
