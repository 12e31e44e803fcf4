import * as v from 'valibot';
import {BLANK_ADDRESS_TEXT} from '@/entities/address/model/address';
import {bundledPinDirectory} from '@/entities/address/model/bundledPinDirectory';
import {checkAddress} from '@/entities/address/model/checkAddress';
import {MAX_MESSAGE_LENGTH} from '@/entities/address/model/split/message';
import {splitAddress} from '@/entities/address/model/split/splitAddress';
import {groupDigits} from '@/shared/lib/format';
import {toAddressJson, type AddressJson} from './addressJson';
import {readJsonLines} from './jsonLines';

/** Text that holds no address gives a blank one with every doubt. */
export function splitToJson(text: string): AddressJson {
  const result = splitAddress(text, bundledPinDirectory);
  switch (result.kind) {
    case 'address':
      return toAddressJson(result.address);
    case 'no-address':
      return toAddressJson(
        checkAddress(BLANK_ADDRESS_TEXT, bundledPinDirectory),
      );
    case 'too-long':
      throw new Error(
        `A message is too long: it has ${groupDigits(text.length)} characters, and the limit is ${groupDigits(MAX_MESSAGE_LENGTH)}.`,
      );
  }
}

export function splitCommand(file: string): string {
  return readJsonLines(file, v.object({text: v.string()}))
    .map(({text}) => JSON.stringify(splitToJson(text)))
    .join('\n');
}
