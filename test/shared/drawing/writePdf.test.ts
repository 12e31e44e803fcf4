import {toBase64} from '@exodus/bytes/base64.js';
import type {Drawing, Mark} from '@/shared/drawing/drawing';
import {encodePng} from '@/shared/drawing/image/png';
import {writePdf} from '@/shared/drawing/pdf/writePdf';
import {findInk, renderPdf} from '../../support/readPdf';

const BLANK: Drawing = {widthMm: 60, heightMm: 40, marks: []};

it('draws a picture upright in its box', async () => {
  const size = {widthPx: 20, heightPx: 20};
  const blackOverWhite = new Uint8Array(1200).fill(255, 600);
  const picture = {
    ...size,
    pngBase64: toBase64(encodePng({...size, rgb: blackOverWhite})),
  };
  const marks: Mark[] = [
    {kind: 'picture', picture, xMm: 10, yMm: 5, widthMm: 20, heightMm: 20},
  ];

  const pdf = await writePdf({
    title: 'Logo',
    pageCount: 1,
    drawPage: () => ({...BLANK, marks}),
  });

  expect((await renderPdf(pdf)).map(page => findInk(page))).toEqual([
    {
      xMm: expect.closeTo(10, 0),
      yMm: expect.closeTo(5, 0),
      widthMm: expect.closeTo(20, 0),
      heightMm: expect.closeTo(10, 0),
    },
  ]);
});

it('reports each page as it is done', async () => {
  const onProgress = jest.fn();

  await writePdf({
    title: 'Labels',
    pageCount: 3,
    drawPage: () => BLANK,
    onProgress,
  });

  expect(onProgress.mock.calls.flat()).toEqual([1, 2, 3]);
});

it('draws no more pages and gives no file once cancelled', async () => {
  const canceller = new AbortController();
  const drawPage = jest.fn(() => BLANK);

  const pdf = await writePdf({
    title: 'Labels',
    pageCount: 50,
    drawPage,
    onProgress: done => done === 2 && canceller.abort(),
    signal: canceller.signal,
  });

  expect(pdf).toBeNull();
  expect(drawPage).toHaveBeenCalledTimes(2);
});
