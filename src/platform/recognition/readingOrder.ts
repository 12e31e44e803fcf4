interface Point {
  x: number;
  y: number;
}

/** Clockwise from the top left of the text, whichever way it lies in the image. */
type Corners = readonly [Point, Point, Point, Point];

interface FoundLine {
  text: string;
  cornerPoints?: Corners;
}

/** A line or a paragraph, placed as if the image had been turned upright. */
interface Piece {
  texts: string[];
  /** Where its first line starts. */
  leftPx: number;
  topPx: number;
  lineHeightPx: number;
}

/** A piece that starts less than this part of a line below another is beside it. */
const SAME_ROW_SHARE = 0.5;

function isLocated(line: FoundLine): line is Required<FoundLine> {
  return line.cornerPoints !== undefined;
}

/** The direction in which the text runs. Long lines count for more. */
function findTiltRadians(lines: Required<FoundLine>[]): number {
  const run = {x: 0, y: 0};
  for (const {cornerPoints} of lines) {
    const [start, end] = cornerPoints;
    run.x += end.x - start.x;
    run.y += end.y - start.y;
  }
  return Math.atan2(run.y, run.x);
}

function turnUpright({x, y}: Point, tiltRadians: number): Point {
  const cos = Math.cos(tiltRadians);
  const sin = Math.sin(tiltRadians);
  return {x: x * cos + y * sin, y: y * cos - x * sin};
}

function placeLine(line: Required<FoundLine>, tiltRadians: number): Piece {
  const topLeft = turnUpright(line.cornerPoints[0], tiltRadians);
  const bottomLeft = turnUpright(line.cornerPoints[3], tiltRadians);
  return {
    texts: [line.text],
    leftPx: topLeft.x,
    topPx: topLeft.y,
    lineHeightPx: bottomLeft.y - topLeft.y,
  };
}

function isBeside(first: Piece, lower: Piece): boolean {
  return lower.topPx - first.topPx < first.lineHeightPx * SAME_ROW_SHARE;
}

/** Joins pieces from top to bottom, and from left to right along a row. */
function joinInOrder(pieces: Piece[]): Piece | undefined {
  const rows: [Piece, ...Piece[]][] = [];
  for (const piece of [...pieces].sort((a, b) => a.topPx - b.topPx)) {
    const row = rows.at(-1);
    if (row && isBeside(row[0], piece)) {
      row.push(piece);
    } else {
      rows.push([piece]);
    }
  }
  const ordered = rows.flatMap(row => row.sort((a, b) => a.leftPx - b.leftPx));
  const [first] = ordered;
  return first && {...first, texts: ordered.flatMap(piece => piece.texts)};
}

/**
 * ML Kit gives paragraphs in no fixed order. Each is kept whole here, so that
 * two addresses side by side are not shuffled together.
 */
export function linesInReadingOrder(blocks: {lines: FoundLine[]}[]): string[] {
  const allLines = blocks.flatMap(block => block.lines);
  if (!allLines.every(isLocated)) {
    return allLines.map(line => line.text);
  }
  const tiltRadians = findTiltRadians(allLines);
  const paragraphs = blocks.flatMap(({lines}) => {
    const placed = lines
      .filter(isLocated)
      .map(line => placeLine(line, tiltRadians));
    return joinInOrder(placed) ?? [];
  });
  return joinInOrder(paragraphs)?.texts ?? [];
}
