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

/** From the first label's index up to, but not including, the end. */
export interface LabelRange {
  first: number;
  end: number;
}

/** The labels that land on a page. Pages count from 0. */
export function rangeOnPage(
  {labelCount, cellsPerPage, startCell}: Placement,
  pageIndex: number,
): LabelRange {
  const indexOfFirstCell = pageIndex * cellsPerPage - (startCell - 1);
  return {
    first: Math.max(indexOfFirstCell, 0),
    end: Math.min(indexOfFirstCell + cellsPerPage, labelCount),
  };
}

export function cellOfLabel(
  {cellsPerPage, startCell}: Placement,
  labelIndex: number,
): number {
  return ((startCell - 1 + labelIndex) % cellsPerPage) + 1;
}

/** The work is that of one page, however long the run. */
export function labelsOnPage(
  placement: Placement,
  pageIndex: number,
): PlacedLabel[] {
  const {first, end} = rangeOnPage(placement, pageIndex);
  return Array.from({length: end - first}, (_, step) => ({
    labelIndex: first + step,
    cell: cellOfLabel(placement, first + step),
  }));
}

/** Where the next print starts: 1 when this one fills its last sheet. */
export function nextFreeCell(placement: Placement): number {
  return cellOfLabel(placement, placement.labelCount);
}
