const MAX_UNDO_STEPS = 50;
/** A longer gap between keys starts a new step. */
const BURST_GAP_MS = 1000;
/** One key can give several letters, as "क्ष" does. More is a paste or a cut. */
const MAX_KEY_LENGTH = 3;

export interface TextHistory {
  past: string[];
  text: string;
  future: string[];
  /** Set while a burst of typing, or of deleting, may go on. */
  lastKey: {atMs: number; deletes: boolean} | null;
}

export function startHistory(text: string): TextHistory {
  return {past: [], text, future: [], lastKey: null};
}

export function withEdit(
  history: TextHistory,
  text: string,
  atMs: number,
): TextHistory {
  if (text === history.text) {
    return history;
  }
  const growth = text.length - history.text.length;
  const isKey = Math.abs(growth) <= MAX_KEY_LENGTH;
  const key = {atMs, deletes: growth < 0};
  const {past, lastKey} = history;
  const isSameBurst =
    isKey &&
    lastKey?.deletes === key.deletes &&
    atMs - lastKey.atMs < BURST_GAP_MS;
  return {
    past: isSameBurst ? past : [...past, history.text].slice(-MAX_UNDO_STEPS),
    text,
    future: [],
    lastKey: isKey ? key : null,
  };
}

export function undone(history: TextHistory): TextHistory {
  const {past, future} = history;
  const text = past.at(-1);
  return text === undefined
    ? history
    : {
        past: past.slice(0, -1),
        text,
        future: [history.text, ...future],
        lastKey: null,
      };
}

export function redone(history: TextHistory): TextHistory {
  const [text, ...future] = history.future;
  return text === undefined
    ? history
    : {past: [...history.past, history.text], text, future, lastKey: null};
}
