/** A run of labels over sheets. Cells count from 1, in reading order. */
export interface Placement {
  labelCount: number;
  cellsPerPage: number;
  startCell: number;
}

export interface PlacedLabel {
  /** The label's place in the run, from 0. */
  labelIndex: number;
  cell: number;
}

export function isCellOf(cellsPerPage: number, cell: number): boolean {
  return Number.isInteger(cell) && cell >= 1 && cell <= cellsPerPage;
}

export function pageCount(placement: Placement): number {
  const {labelCount, cellsPerPage, startCell} = placement;
  return labelCount === 0
    ? 0
    : Math.ceil((startCell - 1 + labelCount) / cellsPerPage);
}

/** Pages count from 0. The work is that of one page, however long the run. */
export function labelsOnPage(
  {labelCount, cellsPerPage, startCell}: Placement,
  pageIndex: number,
): PlacedLabel[] {
  const indexOfFirstCell = pageIndex * cellsPerPage - (startCell - 1);
  return Array.from({length: cellsPerPage}, (_, step) => ({
    labelIndex: indexOfFirstCell + step,
    cell: step + 1,
  })).filter(({labelIndex}) => labelIndex >= 0 && labelIndex < labelCount);
}

/** Where the next print starts: 1 when this one fills its last sheet. */
export function nextFreeCell(placement: Placement): number {
  const {labelCount, cellsPerPage, startCell} = placement;
  return ((startCell - 1 + labelCount) % cellsPerPage) + 1;
}
