import {loadTypesetter} from '@/shared/drawing/text/typesetter';
import {fileFontSource} from '../../../dev/standIns/fileFontSource';

function watchedSource() {
  return {read: jest.fn(fileFontSource.read)};
}

it('reads only Mukta for English and Hindi', async () => {
  const source = watchedSource();

  await loadTypesetter(source, ['Ravi', 'सुनीता']);

  expect(source.read.mock.calls.flat()).toEqual([
    'Mukta-Regular.ttf',
    'Mukta-Bold.ttf',
  ]);
});

it("reads another script's fonts once, when a text first needs them", async () => {
  const source = watchedSource();
  await loadTypesetter(source, ['Ravi']);
  source.read.mockClear();

  await loadTypesetter(source, ['முருகன்']);
  await loadTypesetter(source, ['சென்னை']);

  expect(source.read.mock.calls.flat()).toEqual([
    'NotoSansTamil-Regular.ttf',
    'NotoSansTamil-Bold.ttf',
  ]);
});

it('shares one reading between callers who ask at once', async () => {
  const source = watchedSource();

  await Promise.all([loadTypesetter(source, []), loadTypesetter(source, [])]);

  expect(source.read).toHaveBeenCalledTimes(2);
});

it('tries again after a font could not be read', async () => {
  const source = watchedSource();
  source.read.mockRejectedValueOnce(new Error('Busy'));
  await expect(loadTypesetter(source, [])).rejects.toThrow('Busy');

  const typesetter = await loadTypesetter(source, []);

  expect(typesetter.regular('Ravi').glyphs).toHaveLength(4);
});
