import {readFileSync} from 'node:fs';
import type {GlyphRun} from '@/shared/drawing/glyph';
import {loadTypesetter, type Weight} from '@/shared/drawing/text/typesetter';
import {fileFontSource} from '../../../dev/standIns/fileFontSource';

const UNITS_PER_EM = 1000;

const answers = readFileSync('test/fixtures/shaping/harfbuzz.tsv', 'utf8')
  .trim()
  .split('\n')
  .map(line => line.split('\t') as [string, Weight, string, string])
  .map(([family, weight, word, boxes]) => ({family, weight, word, boxes}));

function glyphBoxes({glyphs}: GlyphRun): string {
  const boxes = glyphs.map(({glyph, xEm, yEm}) => {
    const points = glyph.outline.flatMap(step =>
      step.kind === 'curve'
        ? [step, {x: step.controlX, y: step.controlY}]
        : step,
    );
    const xs = points.map(({x}) => Math.round((xEm + x) * UNITS_PER_EM));
    const ys = points.map(({y}) => Math.round((yEm + y) * UNITS_PER_EM));
    return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
  });
  return boxes.join(' ');
}

it.each([...new Set(answers.map(({family}) => family))])(
  'puts every glyph of %s where HarfBuzz puts it',
  async family => {
    const expected = answers.filter(answer => answer.family === family);
    const typesetter = await loadTypesetter(
      fileFontSource,
      expected.map(({word}) => word),
    );

    const actual = expected.map(answer => ({
      ...answer,
      boxes: glyphBoxes(typesetter[answer.weight](answer.word)),
    }));

    expect(actual).toEqual(expected);
  },
);

it('shapes Hindi by its own rules when it is joined to Latin letters', async () => {
  const {regular} = await loadTypesetter(fileFontSource, []);
  const glyphsOf = (text: string) =>
    regular(text).glyphs.map(({glyph}) => glyph);

  expect(glyphsOf('B-शिव')).toEqual([...glyphsOf('B-'), ...glyphsOf('शिव')]);
});

it('names the letters that no font has, and draws no box for them', async () => {
  const {regular} = await loadTypesetter(fileFontSource, []);

  expect(regular('A 李').missing).toEqual(['李']);
  expect(regular('A 李').glyphs).toHaveLength(1);
});
