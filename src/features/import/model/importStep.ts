import type {ColumnMapping} from '@/entities/column-mapping/model/columnMapping';
import type {Refusal} from './file/refusal';
import type {ImportOutcome} from './importOutcome';
import type {OrderTab} from './openOrderFile';

/** An opened file with the seller's choices. Nothing of it is saved yet. */
export interface ImportPlan {
  fileName: string;
  tabs: OrderTab[];
  tab: OrderTab;
  mapping: ColumnMapping;
  leaveOutCancelled: boolean;
  saveToBook: boolean;
}

export type ImportStep =
  | {name: 'choose'}
  | {name: 'reading'}
  /** There is a plan where the seller may still point out the columns. */
  | {name: 'refused'; refusal: Refusal; plan?: ImportPlan}
  | {name: 'check'; plan: ImportPlan}
  | {name: 'importing'; done: number; total: number}
  | {name: 'done'; outcome: ImportOutcome; plan: ImportPlan};
