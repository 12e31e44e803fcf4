import {
  redone,
  startHistory,
  undone,
  withEdit,
} from '@/features/paste/model/textHistory';

function typed(keys: [text: string, atMs: number][]) {
  return keys.reduce(
    (history, [text, atMs]) => withEdit(history, text, atMs),
    startHistory(''),
  );
}

it('undoes a burst of typing in one step', () => {
  expect(
    undone(
      typed([
        ['R', 0],
        ['Ra', 200],
        ['Rav', 400],
      ]),
    ).text,
  ).toBe('');
});

it('starts a new step after a pause', () => {
  expect(
    undone(
      typed([
        ['R', 0],
        ['Ra', 200],
        ['Rav', 5000],
      ]),
    ).text,
  ).toBe('Ra');
});

it('starts a new step when typing turns to deleting', () => {
  expect(
    undone(
      typed([
        ['R', 0],
        ['Ra', 100],
        ['R', 200],
      ]),
    ).text,
  ).toBe('Ra');
});

it('makes a paste a step of its own', () => {
  expect(
    undone(
      typed([
        ['R', 0],
        ['R Flat 2, MG Road', 100],
      ]),
    ).text,
  ).toBe('R');
});

it('forgets what could be redone once the text is edited', () => {
  const history = withEdit(undone(typed([['first text', 0]])), 'other', 10);
  expect(redone(history).text).toBe('other');
});

it('keeps the last 50 steps', () => {
  const history = typed(
    Array.from({length: 60}, (_, step) => [`step ${step}`, step * 5000]),
  );
  expect(history.past).toHaveLength(50);
  expect(history.past[0]).toBe('step 9');
});
