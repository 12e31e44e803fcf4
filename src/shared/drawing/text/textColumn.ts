import {MM_PER_PT, type Mark} from '../drawing';
import type {GlyphRun} from '../glyph';
import {BREAKS} from './breaks';
import {cleanText} from './cleanText';
import {
  ALIGN_SHARES,
  runWidthEm,
  textMark,
  type Align,
  type TextStyle,
} from './setLine';
import type {Typesetter} from './typesetter';

/** A line's usual room. It grows where marks or conjuncts reach further. */
const ASCENT_EM = 0.86;
const DESCENT_EM = 0.28;
const INK_CLEARANCE_EM = 0.02;
/** Text that was sized to fill a line exactly must not wrap on a rounding error. */
const SLACK_MM = 1e-9;

/** Words that stay on one line if any line can hold them. */
export interface Phrase {
  text: string;
  style: TextStyle;
  /** Set before the phrase, unless it starts a line. */
  separator: string;
}

interface Span {
  run: GlyphRun;
  emMm: number;
  widthMm: number;
}

function spanOf(run: GlyphRun, emMm: number): Span {
  return {run, emMm, widthMm: runWidthEm(run) * emMm};
}

interface ColumnShape {
  /** The width of a line whose top is here, so text can flow around a corner. */
  widthAt: (topMm: number) => number;
  align?: Align;
}

/** Sets paragraphs one under another, from the top left corner down. */
export class TextColumn {
  readonly marks: Mark[] = [];
  heightMm = 0;
  lineCount = 0;
  brokePhrase = false;
  brokeWord = false;

  private line: Span[] = [];
  private lineWidthMm = 0;
  private ascentMm = 0;
  private descentMm = 0;

  constructor(
    private readonly typesetter: Typesetter,
    private readonly shape: ColumnShape,
  ) {}

  /** The width of the next line. */
  get widthMm(): number {
    return this.shape.widthAt(this.heightMm);
  }

  skip(heightMm: number): void {
    this.heightMm += heightMm;
  }

  addParagraph(phrases: Phrase[]): void {
    phrases.forEach(phrase => this.place(phrase, 0));
    this.endLine();
  }

  addText(text: string, style: TextStyle): void {
    this.addParagraph([{text, style, separator: ''}]);
  }

  private place(phrase: Phrase, breakLevel: number): void {
    const {sizePt, weight} = phrase.style;
    const span = spanOf(
      this.typesetter[weight](phrase.text),
      sizePt * MM_PER_PT,
    );
    if (span.widthMm === 0 || this.joinLine(span, phrase.separator)) {
      return;
    }
    const nextTopMm = this.heightMm + this.ascentMm + this.descentMm;
    const breaks = BREAKS[breakLevel];
    if (!breaks || span.widthMm <= this.shape.widthAt(nextTopMm) + SLACK_MM) {
      this.endLine();
      this.append(span);
      return;
    }
    this.brokePhrase = true;
    this.brokeWord ||= breakLevel > 0;
    const parts = cleanText(phrase.text).match(breaks.pattern) ?? [];
    parts.forEach((text, index) => {
      const separator = index === 0 ? phrase.separator : breaks.separator;
      this.place({text, style: phrase.style, separator}, breakLevel + 1);
    });
  }

  /** Adds the span to the open line, if there is room. */
  private joinLine(span: Span, separator: string): boolean {
    const previous = this.line.at(-1);
    const gap =
      previous && spanOf(this.typesetter.separator(separator), previous.emMm);
    const neededMm = this.lineWidthMm + (gap?.widthMm ?? 0) + span.widthMm;
    if (neededMm > this.widthMm + SLACK_MM) {
      return false;
    }
    if (gap) {
      this.append(gap);
    }
    this.append(span);
    return true;
  }

  private append(span: Span): void {
    const {topEm, bottomEm} = span.run.ink;
    const ascentEm = Math.max(ASCENT_EM, INK_CLEARANCE_EM - topEm);
    const descentEm = Math.max(DESCENT_EM, INK_CLEARANCE_EM + bottomEm);
    this.ascentMm = Math.max(this.ascentMm, ascentEm * span.emMm);
    this.descentMm = Math.max(this.descentMm, descentEm * span.emMm);
    this.lineWidthMm += span.widthMm;
    this.line.push(span);
  }

  private endLine(): void {
    const baselineMm = this.heightMm + this.ascentMm;
    const spareMm = Math.max(this.widthMm - this.lineWidthMm, 0);
    let leftMm = spareMm * ALIGN_SHARES[this.shape.align ?? 'left'];
    for (const {run, emMm, widthMm} of this.line) {
      if (run.glyphs.length > 0) {
        this.marks.push(textMark(run, emMm, leftMm, baselineMm));
      }
      leftMm += widthMm;
    }
    this.lineCount += this.line.length > 0 ? 1 : 0;
    this.heightMm = baselineMm + this.descentMm;
    this.line = [];
    this.lineWidthMm = 0;
    this.ascentMm = 0;
    this.descentMm = 0;
  }
}
