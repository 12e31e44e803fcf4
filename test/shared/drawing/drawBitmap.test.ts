import {toBase64} from '@exodus/bytes/base64.js';
import {DOTS_PER_MM} from '@/shared/drawing/bitmap/bitmap';
import {drawBitmap} from '@/shared/drawing/bitmap/drawBitmap';
import {encodePng} from '@/shared/drawing/image/png';
import {filledRect} from '@/shared/drawing/marks';
import {writePdf} from '@/shared/drawing/pdf/writePdf';
import {setParagraph} from '@/shared/drawing/text/setParagraph';
import {loadTypesetter} from '@/shared/drawing/text/typesetter';
import {fileFontSource} from '../../../dev/standIns/fileFontSource';
import {bitmapPixels} from '../../../dev/thermal/bitmapPixels';
import {renderPdf} from '../../support/readPdf';

it.each(['Bengaluru 560008', 'श्रीकृष्ण द्विवेदी', 'ಶ್ರೀಲಕ್ಷ್ಮಿ ಗೌಡ'])(
  'fills "%s" as PDFium does',
  async text => {
    const typesetter = await loadTypesetter(fileFontSource, [text]);
    const style = {sizePt: 36, weight: 'bold'} as const;
    const drawing = {
      ...setParagraph(typesetter, text, style, 72),
      heightMm: 40,
    };
    const pdf = await writePdf({
      title: text,
      pageCount: 1,
      drawPage: () => drawing,
    });
    const [page] = await renderPdf(pdf, DOTS_PER_MM);

    const {data} = bitmapPixels(drawBitmap(drawing));

    const inked = data.filter(level => level === 0);
    const different = data.filter(
      (level, at) => Math.abs(level - page.data[at]) > 224,
    );
    expect(different.length / inked.length).toBeLessThan(0.02);
  },
);

it.each([
  ['across byte boundaries', {xMm: 0.5, widthMm: 1.75}, [0x0f, 0xff, 0xc0]],
  ['thinner than a dot', {xMm: 1, widthMm: 0.01}, [0, 0x80, 0]],
  ['that runs off the left', {xMm: -1, widthMm: 1.25}, [0xc0, 0, 0]],
  ['that runs off the right', {xMm: 2.75, widthMm: 9}, [0, 0, 0x03]],
])('draws a rule %s', (_, across, firstRow) => {
  const marks = [filledRect({...across, yMm: 0, heightMm: 0.125})];

  const {bits} = drawBitmap({widthMm: 3, heightMm: 0.25, marks});

  expect([...bits]).toEqual([...firstRow, 0, 0, 0]);
});

it.each([
  ['black', 0, 1],
  ['mid grey', 128, 0.5],
  ['light grey', 204, 0.2],
  ["a JPEG's off-white", 246, 0],
])('dithers %s to its share of black dots', (_, level, share) => {
  const pixels = {widthPx: 4, heightPx: 4, rgb: new Uint8Array(48).fill(level)};
  const picture = {...pixels, pngBase64: toBase64(encodePng(pixels))};
  const size = {widthMm: 30, heightMm: 30};

  const {data, width, height} = bitmapPixels(
    drawBitmap({
      ...size,
      marks: [{kind: 'picture', picture, xMm: 0, yMm: 0, ...size}],
    }),
  );

  const blackDots = data.filter(channel => channel === 0).length / 3;
  expect(blackDots / (width * height)).toBeCloseTo(share, 2);
});
