import type {Box, Mark} from '@/shared/drawing/drawing';
import {inkBox, shiftMarks} from '@/shared/drawing/marks';
import {overlaps} from './guides';

/** Something to read, drawn where it belongs but free to slide out of the way. */
export interface Note {
  marks: Mark[];
  slides: 'right' | 'down';
}

export interface PlacedNote {
  marks: Mark[];
  /** The note with the clear paper around it. */
  room: Box;
}

interface Space {
  area: Box;
  taken: Box[];
  /** Kept clear too, unless the page has no other room. */
  crosshairs: Box[];
}

const CLEARANCE_MM = 1;
const SLIDE_STEP_MM = 0.5;

/** Every room that the note could take, nearest first. */
function roomsFor(ink: Box, slides: Note['slides'], area: Box): Box[] {
  const spareRightMm = area.xMm + area.widthMm - ink.xMm - ink.widthMm;
  const spareBelowMm = area.yMm + area.heightMm - ink.yMm - ink.heightMm;
  if (
    Math.min(
      ink.xMm - area.xMm,
      ink.yMm - area.yMm,
      spareRightMm,
      spareBelowMm,
    ) < 0
  ) {
    return [];
  }
  const home = {
    xMm: ink.xMm - CLEARANCE_MM,
    yMm: ink.yMm - CLEARANCE_MM,
    widthMm: ink.widthMm + 2 * CLEARANCE_MM,
    heightMm: ink.heightMm + 2 * CLEARANCE_MM,
  };
  const along = slides === 'right' ? 'xMm' : 'yMm';
  const spareMm = slides === 'right' ? spareRightMm : spareBelowMm;
  const length = Math.floor(spareMm / SLIDE_STEP_MM) + 1;
  return Array.from({length}, (_, step) => ({
    ...home,
    [along]: home[along] + step * SLIDE_STEP_MM,
  }));
}

function isClearOf(room: Box, obstacles: Box[]): boolean {
  return !obstacles.some(obstacle => overlaps(room, obstacle));
}

function placeNote(
  note: Note,
  {area, taken, crosshairs}: Space,
): PlacedNote | null {
  const ink = inkBox(note.marks);
  if (!ink) {
    return null;
  }
  const free = roomsFor(ink, note.slides, area).filter(each =>
    isClearOf(each, taken),
  );
  const room = free.find(each => isClearOf(each, crosshairs)) ?? free[0];
  if (!room) {
    return null;
  }
  const shiftXmm = room.xMm + CLEARANCE_MM - ink.xMm;
  const shiftYmm = room.yMm + CLEARANCE_MM - ink.yMm;
  return {marks: shiftMarks(note.marks, shiftXmm, shiftYmm), room};
}

/** Slides each note in turn to the first clear place. A tiny page drops its last notes. */
export function placeNotes(notes: Note[], space: Space): PlacedNote[] {
  const placed: PlacedNote[] = [];
  for (const note of notes) {
    const taken = [...space.taken, ...placed.map(({room}) => room)];
    const next = placeNote(note, {...space, taken});
    if (next) {
      placed.push(next);
    }
  }
  return placed;
}
