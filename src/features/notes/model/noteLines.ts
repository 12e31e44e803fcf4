export const MAX_NOTES = 2000;
export const MAX_NOTE_LENGTH = 200;

const LINE_BREAK = /\r\n|[\r\n\u2028]/;

export type NotesProblem =
  {kind: 'too-many'} | {kind: 'too-long'; line: number};

/** Each line with something on it is one note. */
export function readNotes(text: string): {
  notes: string[];
  problem: NotesProblem | null;
} {
  const lines = text.split(LINE_BREAK).map(line => line.trim());
  const notes = lines.filter(Boolean);
  const line = lines.findIndex(each => each.length > MAX_NOTE_LENGTH) + 1;
  if (notes.length > MAX_NOTES) {
    return {notes, problem: {kind: 'too-many'}};
  }
  return {notes, problem: line > 0 ? {kind: 'too-long', line} : null};
}
