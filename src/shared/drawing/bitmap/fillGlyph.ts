import type {Glyph} from '../glyph';
import type {Span} from './bitmap';

/** How far a straight piece may stray from the curve that it stands for. */
const FLATNESS_DOTS = 0.1;

interface Point {
  x: number;
  y: number;
}

/** Where an outline passes the middle of a row of dots, going down (1) or up (-1). */
interface Crossing {
  x: number;
  direction: number;
}

function flattenCurve(start: Point, control: Point, end: Point): Point[] {
  const bulgeDots =
    Math.hypot(
      (start.x + end.x) / 2 - control.x,
      (start.y + end.y) / 2 - control.y,
    ) / 2;
  const pieces = Math.ceil(Math.sqrt(bulgeDots / FLATNESS_DOTS));
  const points: Point[] = [];
  for (let piece = 1; piece < pieces; piece++) {
    const t = piece / pieces;
    const rest = 1 - t;
    points.push({
      x: rest * rest * start.x + 2 * rest * t * control.x + t * t * end.x,
      y: rest * rest * start.y + 2 * rest * t * control.y + t * t * end.y,
    });
  }
  return [...points, end];
}

function toPolygons(glyph: Glyph, scaleX: number, scaleY: number): Point[][] {
  const polygons: Point[][] = [];
  let polygon: Point[] = [];
  let pen: Point = {x: 0, y: 0};
  for (const step of glyph.outline) {
    const end = {x: step.x * scaleX, y: step.y * scaleY};
    if (step.kind === 'curve') {
      const control = {x: step.controlX * scaleX, y: step.controlY * scaleY};
      polygon.push(...flattenCurve(pen, control, end));
    } else if (step.kind === 'line') {
      polygon.push(end);
    } else {
      polygon = [end];
      polygons.push(polygon);
    }
    pen = end;
  }
  return polygons;
}

function addCrossings(
  rows: Map<number, Crossing[]>,
  start: Point,
  end: Point,
): void {
  const direction = Math.sign(end.y - start.y);
  const slope = (end.x - start.x) / (end.y - start.y);
  const endRow = Math.round(Math.max(start.y, end.y));
  for (let row = Math.round(Math.min(start.y, end.y)); row < endRow; row++) {
    const crossings = rows.get(row) ?? [];
    crossings.push({x: start.x + (row + 0.5 - start.y) * slope, direction});
    rows.set(row, crossings);
  }
}

/** The non-zero winding rule, under which overlapping strokes stay solid. */
function spansInside(row: number, crossings: Crossing[]): Span[] {
  const spans: Span[] = [];
  let winding = 0;
  let from = 0;
  for (const {x, direction} of crossings.sort((a, b) => a.x - b.x)) {
    if (winding === 0) {
      from = Math.round(x);
    }
    winding += direction;
    if (winding === 0) {
      // A stroke thinner than a dot still gets one, or small letters break up.
      spans.push({row, from, to: Math.max(Math.round(x), from + 1)});
    }
  }
  return spans;
}

/** A glyph's black dots, measured from its origin. */
export function fillGlyph(
  glyph: Glyph,
  emWidthDots: number,
  emHeightDots: number,
): Span[] {
  const rows = new Map<number, Crossing[]>();
  for (const polygon of toPolygons(glyph, emWidthDots, emHeightDots)) {
    polygon.forEach((end, index) => {
      addCrossings(rows, polygon.at(index - 1) ?? end, end);
    });
  }
  return [...rows].flatMap(([row, crossings]) => spansInside(row, crossings));
}
