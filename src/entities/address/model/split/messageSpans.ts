import type {Doubt} from '../address';
import type {Message, Role, Word} from './message';

export interface MessageSpan {
  text: string;
  kind: 'kept' | 'left-out' | 'doubtful';
}

const KEPT_ROLES: (Role | null)[] = [
  'name',
  'pin',
  'phone',
  'place',
  'line',
  'location',
];

function spanKindOf({role}: Word, doubts: Doubt[]): MessageSpan['kind'] {
  if (doubts.some(doubt => doubt.field === role)) {
    return 'doubtful';
  }
  return KEPT_ROLES.includes(role) ? 'kept' : 'left-out';
}

/** The original text in consecutive pieces, each marked with what became of it. */
export function messageSpans(
  original: string,
  {words, origins}: Message,
  doubts: Doubt[],
): MessageSpan[] {
  const spans: MessageSpan[] = [];
  let done = 0;

  function extendTo(end: number, kind: MessageSpan['kind']): void {
    const text = original.slice(done, end);
    const last = spans.at(-1);
    if (last?.kind === kind) {
      last.text += text;
    } else if (text !== '') {
      spans.push({text, kind});
    }
    done = end;
  }

  let previousKind: MessageSpan['kind'] = 'left-out';
  for (const word of words) {
    const kind = spanKindOf(word, doubts);
    // Marks go with the words around them when both fared alike.
    extendTo(
      origins[word.start] ?? done,
      kind === previousKind ? kind : 'kept',
    );
    extendTo(origins[word.end] ?? original.length, kind);
    previousKind = kind;
  }
  extendTo(original.length, previousKind === 'left-out' ? 'left-out' : 'kept');
  return spans;
}
