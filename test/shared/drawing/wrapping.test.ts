import {inkBox} from '@/shared/drawing/marks';
import {syllablesOf} from '@/shared/drawing/text/breaks';
import {
  setLine,
  textWidthMm,
  type TextStyle,
} from '@/shared/drawing/text/setLine';
import {setParagraph} from '@/shared/drawing/text/setParagraph';
import {
  loadTypesetter,
  type Typesetter,
} from '@/shared/drawing/text/typesetter';
import {fileFontSource} from '../../../dev/standIns/fileFontSource';
import {
  findText,
  isInside,
  lineCountOf,
  textMarks,
} from '../../support/labelDrawing';

const STYLE: TextStyle = {sizePt: 10, weight: 'regular'};
let typesetter: Typesetter;

beforeAll(async () => {
  typesetter = await loadTypesetter(fileFontSource, ['ಶ್ರೀ']);
});

it('wraps at spaces', () => {
  const text = setParagraph(typesetter, 'Prestige Lakeside Habitat', STYLE, 28);

  expect(lineCountOf(findText(text, 'Prestige Lakeside', typesetter))).toBe(1);
  expect(lineCountOf(textMarks(text))).toBe(2);
});

it('breaks a word that is too long after its hyphen', () => {
  const text = setParagraph(typesetter, '403-1234567-7654321', STYLE, 25);

  expect(lineCountOf(findText(text, '7654321', typesetter))).toBe(1);
  expect(lineCountOf(textMarks(text))).toBe(2);
});

it('keeps a conjunct and its vowel sign in one syllable', () => {
  expect(syllablesOf('शास्त्रीनगर')).toEqual(['शा', 'स्त्री', 'न', 'ग', 'र']);
});

it.each(['Thiruvananthapuram', 'jjj fff', 'ಶ್ರೀಲಕ್ಷ್ಮಿ र्कीं ट्टू'])(
  'holds all the ink of "%s" in a narrow paragraph',
  words => {
    const text = setParagraph(typesetter, words, STYLE, 9);

    expect(findText(text, words, typesetter)).not.toEqual([]);
    expect(isInside(inkBox(text.marks), {...text, xMm: 0, yMm: 0})).toBe(true);
  },
);

it.each([
  ['left', 0],
  ['centre', 0.5],
  ['right', 1],
] as const)('anchors a line by its %s', (align, share) => {
  const [mark] = setLine(typesetter, 'Top', STYLE, {
    xMm: 50,
    baselineMm: 20,
    align,
  });

  expect(mark?.xMm).toBeCloseTo(
    50 - share * textWidthMm(typesetter, 'Top', STYLE),
  );
});
