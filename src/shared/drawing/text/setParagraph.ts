import type {Drawing} from '../drawing';
import type {Align, TextStyle} from './setLine';
import {TextColumn} from './textColumn';
import type {Typesetter} from './typesetter';

/** Text wrapped to a width, and as high as that makes it. */
export function setParagraph(
  typesetter: Typesetter,
  text: string,
  style: TextStyle,
  widthMm: number,
  align?: Align,
): Drawing {
  const column = new TextColumn(typesetter, {widthAt: () => widthMm, align});
  column.addText(text, style);
  return {widthMm, heightMm: column.heightMm, marks: column.marks};
}
