import {encodeEscPos} from '@/entities/printer/model/escPos';
import {defaultSetup} from '@/entities/printer/model/printer';
import {encodeTspl} from '@/entities/printer/model/tspl';
import {blankBitmap} from '@/shared/drawing/bitmap/bitmap';

/** 16 × 2 dots, black at the top left and the bottom right. */
const CORNERS = {...blankBitmap(16, 2), bits: Uint8Array.of(0x80, 0, 0, 0x01)};

function hex(packet: Uint8Array): string {
  return Buffer.from(packet).toString('hex');
}

describe('ESC/POS', () => {
  it('sends the image, then a feed to the tear bar, and no cut', () => {
    expect(encodeEscPos(CORNERS, defaultSetup('receipt58')).map(hex)).toEqual([
      '1d7630000200020080000001',
      '1b4a60',
    ]);
  });

  it('cuts after the feed when cutting is switched on', () => {
    expect(encodeEscPos(CORNERS, {cut: true}).map(hex).at(-1)).toBe(
      '1b4a601d564200',
    );
  });

  it('splits a long image into bands of 24 rows with nothing between', () => {
    const bands = encodeEscPos(blankBitmap(576, 50), {cut: false}).slice(0, -1);

    expect(
      bands.map(band => [hex(band.subarray(0, 8)), band.length - 8]),
    ).toEqual([
      ['1d76300048001800', 72 * 24],
      ['1d76300048001800', 72 * 24],
      ['1d76300048000200', 72 * 2],
    ]);
  });
});

describe('TSPL', () => {
  it('gives sizes in mm, and sends black as 0', () => {
    const {roll} = defaultSetup('labelRoll');

    const packets = encodeTspl(CORNERS, {...roll, widthMm: 76.2, gapMm: 2.5});

    expect(Buffer.concat(packets).toString('latin1').split('\r\n')).toEqual([
      'SIZE 76.2 mm,150 mm',
      'GAP 2.5 mm,0 mm',
      'DIRECTION 1',
      'CLS',
      'BITMAP 0,0,2,2,0,\x7f\xff\xff\xfe',
      'PRINT 1,1',
      '',
    ]);
  });
});
