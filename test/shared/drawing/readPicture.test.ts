import {randomBytes} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {picturePixels} from '@/shared/drawing/image/picturePixels';
import {encodePng} from '@/shared/drawing/image/png';
import {readPicture} from '@/shared/drawing/image/readPicture';
import type {Picture} from '@/shared/drawing/picture';

/** Upright, each of these is wider than high, and black in its top left quarter only. */
const FOLDER = 'test/fixtures/pictures';
const PNG_WIDTH_OFFSET = 16;
const SECOND_CHUNK_OFFSET = 33;

function fixture(name: string): Buffer {
  return readFileSync(`${FOLDER}/${name}`);
}

function pngWith(offset: number, value: number): Buffer {
  const bytes = fixture('colour-alpha.png');
  bytes.writeUInt32BE(value, offset);
  return bytes;
}

async function pictureOf(bytes: Uint8Array): Promise<Picture> {
  const reading = await readPicture(bytes);
  if (reading.kind !== 'read') {
    throw new Error(reading.kind);
  }
  return reading.picture;
}

function cornersOf(picture: Picture): string[] {
  const {widthPx, heightPx, rgb} = picturePixels(picture);
  const count = widthPx * heightPx;
  return [0, widthPx - 1, count - widthPx, count - 1].map(pixel =>
    Math.min(...rgb.subarray(pixel * 3, pixel * 3 + 3)) > 230
      ? 'white'
      : 'dark',
  );
}

it.each(readdirSync(FOLDER))('reads %s upright and on white', async name => {
  const picture = await pictureOf(fixture(name));

  expect(picture.widthPx).toBeGreaterThan(picture.heightPx);
  expect(cornersOf(picture)).toEqual(['dark', 'white', 'white', 'white']);
});

it('scales a large image to 512 px by averaging', async () => {
  const stripes = Uint8Array.from({length: 1024 * 40 * 3}, (_, byte) =>
    byte % 6 < 3 ? 0 : 200,
  );

  const picture = await pictureOf(
    encodePng({widthPx: 1024, heightPx: 40, rgb: stripes}),
  );

  expect(picture).toMatchObject({widthPx: 512, heightPx: 20});
  expect(new Set(picturePixels(picture).rgb)).toEqual(new Set([100]));
});

it('stores even an image that cannot be compressed in under 1.2 MB', async () => {
  const noise = {widthPx: 512, heightPx: 512, rgb: randomBytes(512 * 512 * 3)};

  const picture = await pictureOf(encodePng(noise));

  expect(JSON.stringify(picture).length).toBeLessThan(1_200_000);
});

it.each([
  ['an empty file', new Uint8Array()],
  ['text', Buffer.from('Name,PIN\nRavi,411001')],
  ['a GIF', Buffer.from('GIF89a\x01\x00\x01\x00\x00\x00\x00')],
  ['half a PNG', fixture('colour-alpha.png').subarray(0, 50)],
  ['a PNG with a damaged chunk length', pngWith(SECOND_CHUNK_OFFSET, 2 ** 31)],
  ['half a JPG', fixture('exif-1.jpg').subarray(0, 250)],
])('refuses %s as not an image', async (_, bytes) => {
  expect(await readPicture(bytes)).toEqual({kind: 'not-an-image'});
});

it('refuses a huge image from its header alone', async () => {
  const huge = pngWith(PNG_WIDTH_OFFSET, 5_000_000);

  expect(await readPicture(huge)).toEqual({kind: 'too-large'});
});
