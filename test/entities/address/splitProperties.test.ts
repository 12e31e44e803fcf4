import fc from 'fast-check';
import {bundledPinDirectory} from '@/entities/address/model/bundledPinDirectory';
import {separateAddresses} from '@/entities/address/model/split/separateAddresses';
import {
  splitAddress,
  type FoundAddress,
} from '@/entities/address/model/split/splitAddress';
import {toAsciiDigits} from '@/shared/lib/numbers';
import {messageWith} from './support';

const SEEDED = {seed: 411_001, numRuns: 1000};

const piece = fc.oneof(
  fc.constantFrom(
    'Asha Rao',
    'S/O',
    'Flat',
    'MG Road',
    'Pune',
    'U.P.',
    'ग्राम',
    messageWith(),
  ),
  fc.constantFrom(
    'Name:',
    'PIN',
    'Ph',
    'To',
    'From:',
    'please send',
    'COD',
    'order no',
    '🙏',
  ),
  fc.constantFrom(
    '411001',
    '411 001',
    '४११००१',
    '411O01',
    '+91',
    '98765 43210',
    '18.5204,73.8567',
  ),
  fc.stringMatching(/^\d{1,12}$/),
  fc.string({maxLength: 4}),
);
const gap = fc.constantFrom('', ' ', ', ', '-', '\n', '\n\n');
const message = fc
  .array(fc.tuple(piece, gap), {maxLength: 20, size: 'max'})
  .map(pairs => pairs.flat().join(''));
const anyText = fc.oneof(
  message,
  fc.string({unit: 'binary', maxLength: 200, size: 'max'}),
);

function checkEachAddress(
  texts: fc.Arbitrary<string>,
  check: (found: FoundAddress, text: string) => void,
): void {
  const property = fc.property(texts, text => {
    const result = splitAddress(text, bundledPinDirectory);
    if (result.kind === 'address') {
      check(result, text);
    }
  });
  fc.assert(property, SEEDED);
}

it('never throws, and gives the whole original back in its spans', () => {
  checkEachAddress(anyText, ({spans}, text) => {
    expect(spans.map(span => span.text).join('')).toBe(text);
  });
});

it('returns only numbers whose digits stand in that order in the message', () => {
  checkEachAddress(message, ({address, codRupees}, text) => {
    const {name, line1, line2, city, pin, phone, doubts} = address;
    const returned = [
      name,
      line1,
      line2,
      city,
      pin,
      phone,
      codRupees,
      ...doubts.flatMap(doubt => doubt.candidates),
    ];
    const written = toAsciiDigits(text).replace(/\D/g, '');
    for (const number of returned.join(' ').match(/\d+/g) ?? []) {
      expect(written).toContain(number);
    }
  });
});

it.each([
  ['name', /\p{L}/u],
  ['pin', /^[1-9]\d{5}$/],
  ['phone', /^[6-9]\d{9}$/],
] as const)('flags every %s that is not well formed', (field, form) => {
  checkEachAddress(anyText, ({address}) => {
    if (!address.doubts.some(doubt => doubt.field === field)) {
      expect(address[field]).toMatch(form);
    }
  });
});

it('loses nothing but spaces when it separates addresses', () => {
  const property = fc.property(anyText, text => {
    expect(separateAddresses(text).join('').replace(/\s/g, '')).toBe(
      text.replace(/\s/g, ''),
    );
  });
  fc.assert(property, SEEDED);
});
