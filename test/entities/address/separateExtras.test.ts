import {separateAddresses} from '@/entities/address/model/split/separateAddresses';
import {messageWith, split} from './support';

const RAVI = messageWith();
const ASHA = 'Asha Rao\n7 Lake Road\nKolkata 700091\n8123456789';

function from(sender: string, text: string): string {
  return `[14/08, 6:42 pm] ${sender}: ${text}`;
}

/** The people whose part of a paste has a location or a COD amount. */
function ownersIn(lines: string[]): string[] {
  return separateAddresses(lines.join('\n'))
    .map(split)
    .filter(found => found.codRupees !== null || found.location.kind !== 'none')
    .map(found => found.address.name);
}

describe.each(['COD 1450', 'https://maps.google.com/?q=22.5726,88.4339'])(
  '%s',
  extra => {
    it.each([
      ['a blank line', [RAVI, '', extra, ASHA]],
      ['a chat header', [from('Shop', RAVI), from('Shop', extra), ASHA]],
      [
        'an exported header',
        [RAVI, `21/09/2026, 20:05 - Shop: ${extra}`, ASHA],
      ],
    ])('goes with the address that follows it after %s', (_, lines) => {
      expect(ownersIn(lines)).toEqual(['Asha Rao']);
    });

    it.each([
      ['ends its paragraph', [RAVI, extra, '', ASHA]],
      ['is a paragraph of its own', [RAVI, '', extra, '', ASHA]],
      [
        'is a chat message of its own',
        [RAVI, extra, ASHA].map(text => from('Shop', text)),
      ],
      ['has no break on either side', [RAVI, extra, ASHA]],
    ])('stays with the address above when it %s', (_, lines) => {
      expect(ownersIn(lines)).toEqual(['Ravi Kumar']);
    });

    it('goes with the address from the same sender', () => {
      const chat = [
        from('Ravi', RAVI),
        from('Asha', extra),
        from('Asha', ASHA),
      ];
      expect(ownersIn(chat)).toEqual(['Asha Rao']);
    });

    it.each([
      ['with no breaks', [extra, RAVI, extra, ASHA]],
      ['in paragraphs', [extra, '', RAVI, '', extra, '', ASHA]],
    ])('leads each address if it leads the first, %s', (_, lines) => {
      expect(ownersIn(lines)).toEqual(['Ravi Kumar', 'Asha Rao']);
    });
  },
);
