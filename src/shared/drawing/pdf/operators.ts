import {
  INK_LIGHTNESS,
  MM_PER_PT,
  type Drawing,
  type Mark,
  type PictureMark,
  type QrMark,
  type RectMark,
  type TextMark,
} from '../drawing';
import type {Glyph} from '../glyph';
import type {Picture} from '../picture';
import {encodeQr} from '../qrCode';

/** Glyphs are stored in whole numbers on a grid of this many steps to the em. */
export const GLYPH_GRID = 2000;

/** The names under which the file stores each shape once, for every page to use. */
export interface SharedShapes {
  glyphName: (glyph: Glyph) => string;
  pictureName: (picture: Picture) => string;
}

/** PDF has no exponent notation, which JavaScript uses below a millionth. */
function decimal(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

function onGrid(ems: number): number {
  return Math.round(ems * GLYPH_GRID);
}

function matrix(scaleX: number, scaleY: number, x: number, y: number): string {
  return `${decimal(scaleX)} 0 0 ${decimal(scaleY)} ${decimal(x)} ${decimal(y)} cm`;
}

/** PDF's curves are cubic. Their handles lie two thirds of the way to a quadratic's. */
function handle(end: number, control: number): number {
  return onGrid(end + ((control - end) * 2) / 3);
}

export function glyphOperators({outline}: Glyph): string {
  const steps = outline.map((step, index) => {
    const end = `${onGrid(step.x)} ${onGrid(step.y)}`;
    if (step.kind !== 'curve') {
      return `${end} ${step.kind === 'move' ? 'm' : 'l'}`;
    }
    const handles = [outline[index - 1] ?? step, step].map(
      ({x, y}) => `${handle(x, step.controlX)} ${handle(y, step.controlY)}`,
    );
    return `${handles.join(' ')} ${end} c`;
  });
  return `${steps.join('\n')}\nf`;
}

function textOperators(mark: TextMark, {glyphName}: SharedShapes): string {
  const {xMm, yMm, emWidthMm, emHeightMm} = mark;
  let penX = 0;
  let penY = 0;
  const glyphs = mark.run.glyphs.map(({glyph, xEm, yEm}) => {
    const stepX = onGrid(xEm) - penX;
    const stepY = onGrid(yEm) - penY;
    penX += stepX;
    penY += stepY;
    return `1 0 0 1 ${stepX} ${stepY} cm/${glyphName(glyph)} Do`;
  });
  const grid = matrix(
    emWidthMm / GLYPH_GRID,
    emHeightMm / GLYPH_GRID,
    xMm,
    yMm,
  );
  return `${grid}\n${glyphs.join('\n')}`;
}

function rectOperators({xMm, yMm, widthMm, heightMm, ink}: RectMark): string {
  const box = [xMm, yMm, widthMm, heightMm].map(decimal).join(' ');
  return `${INK_LIGHTNESS[ink]} g ${box} re f`;
}

/** All the bars are filled at once, or viewers would show seams between rows. */
function qrOperators({xMm, yMm, widthMm, heightMm, text}: QrMark): string {
  const {modules, bars} = encodeQr(text);
  const grid = matrix(widthMm / modules, heightMm / modules, xMm, yMm);
  const boxes = bars.map(bar => `${bar.column} ${bar.row} ${bar.length} 1 re`);
  return `${grid}\n${boxes.join('\n')}\nf`;
}

function pictureOperators(mark: PictureMark, shapes: SharedShapes): string {
  const {xMm, yMm, widthMm, heightMm, picture} = mark;
  const upright = matrix(widthMm, -heightMm, xMm, yMm + heightMm);
  return `${upright}/${shapes.pictureName(picture)} Do`;
}

function markOperators(mark: Mark, shapes: SharedShapes): string {
  switch (mark.kind) {
    case 'text':
      return textOperators(mark, shapes);
    case 'rect':
      return rectOperators(mark);
    case 'qr':
      return qrOperators(mark);
    case 'picture':
      return pictureOperators(mark, shapes);
  }
}

export function pageOperators(drawing: Drawing, shapes: SharedShapes): string {
  const ptPerMm = 1 / MM_PER_PT;
  // A PDF page is measured in points from its bottom left corner.
  const mmFromTop = matrix(ptPerMm, -ptPerMm, 0, drawing.heightMm * ptPerMm);
  const marks = drawing.marks.map(mark => `q ${markOperators(mark, shapes)} Q`);
  return `${mmFromTop}\n${marks.join('\n')}`;
}
