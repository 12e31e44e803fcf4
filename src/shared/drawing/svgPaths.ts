import {cacheByObject, cacheByValue} from './cache';
import type {Box, Ink, Mark, QrMark, TextMark} from './drawing';
import type {Glyph} from './glyph';
import {encodeQr} from './qrCode';

/** Paths are written in whole hundredths of a mm, which keeps them short. */
export const PATH_UNITS_PER_MM = 100;
const CACHED_SIZES = 32;

function units(lengthMm: number): number {
  return Math.round(lengthMm * PATH_UNITS_PER_MM);
}

/** Every step is relative, so one string serves wherever the glyph stands. */
function glyphPath(
  glyph: Glyph,
  emWidthMm: number,
  emHeightMm: number,
): string {
  let penX = 0;
  let penY = 0;
  const fromPen = (xEm: number, yEm: number): string =>
    `${units(xEm * emWidthMm) - penX} ${units(yEm * emHeightMm) - penY}`;

  const commands = glyph.outline.map(step => {
    const end = fromPen(step.x, step.y);
    const command =
      step.kind === 'curve'
        ? `q${fromPen(step.controlX, step.controlY)} ${end}`
        : `${step.kind === 'move' ? 'm' : 'l'}${end}`;
    penX = units(step.x * emWidthMm);
    penY = units(step.y * emHeightMm);
    return command;
  });
  return commands.join('');
}

const glyphPathsAt = cacheByValue(CACHED_SIZES, (emWidthMm: number) =>
  cacheByValue(CACHED_SIZES, (emHeightMm: number) =>
    cacheByObject((glyph: Glyph) => glyphPath(glyph, emWidthMm, emHeightMm)),
  ),
);

function textPath({xMm, yMm, emWidthMm, emHeightMm, run}: TextMark): string {
  const pathOf = glyphPathsAt(emWidthMm)(emHeightMm);
  const paths = run.glyphs.map(({glyph, xEm, yEm}) => {
    const x = units(xMm + xEm * emWidthMm);
    const y = units(yMm + yEm * emHeightMm);
    return `M${x} ${y}${pathOf(glyph)}`;
  });
  return paths.join('');
}

/** Clockwise, as glyphs are, so that ink over ink stays filled. */
function boxPath({xMm, yMm, widthMm, heightMm}: Box): string {
  const left = units(xMm);
  const right = units(xMm + widthMm);
  return `M${left} ${units(yMm)}H${right}V${units(yMm + heightMm)}H${left}`;
}

function qrPath(mark: QrMark): string {
  const {modules, bars} = encodeQr(mark.text);
  const moduleWidthMm = mark.widthMm / modules;
  const heightMm = mark.heightMm / modules;
  const paths = bars.map(({column, row, length}) =>
    boxPath({
      xMm: mark.xMm + column * moduleWidthMm,
      yMm: mark.yMm + row * heightMm,
      widthMm: length * moduleWidthMm,
      heightMm,
    }),
  );
  return paths.join('');
}

/** One path for each ink: a page has thousands of glyphs, too many for an element each. */
export function svgPaths(marks: Mark[]): Record<Ink, string> {
  const paths = {black: '', grey: ''};
  for (const mark of marks) {
    if (mark.kind === 'rect') {
      paths[mark.ink] += boxPath(mark);
    } else if (mark.kind === 'text') {
      paths.black += textPath(mark);
    } else if (mark.kind === 'qr') {
      paths.black += qrPath(mark);
    }
  }
  return paths;
}
