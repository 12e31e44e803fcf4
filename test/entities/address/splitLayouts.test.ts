import {MAX_MESSAGE_LENGTH} from '@/entities/address/model/split/message';
import {splitAddress} from '@/entities/address/model/split/splitAddress';
import {tenPins} from '../../support/tenPins';
import {addressWith, messageWith, RAVI, split} from './support';

it.each([
  ['on four lines', 'Ravi Kumar\nFlat 2, MG Road\nPune 411001\n98765 43210'],
  ['with commas', 'Ravi Kumar,Flat 2,MG Road,Pune,411001,9876543210'],
  ['with bars', 'Ravi Kumar | Flat 2 | MG Road | Pune | 411001 | 9876543210'],
  ['with wide gaps', 'Ravi Kumar   Flat 2   MG Road   Pune 411001 9876543210'],
  ['with one comma', 'Ravi Kumar Flat 2, MG Road Pune 411001 9876543210'],
  ['with the phone first', '9876543210\nRavi Kumar\nFlat 2, MG Road\n411001'],
  ['with the name last', 'Flat 2, MG Road\nPune 411001\nRavi Kumar 9876543210'],
  ['in bold', '*Ravi Kumar*\n_Flat 2, MG Road_\n*Pune 411001*\n9876543210'],
  ['with emoji', '👤Ravi Kumar 🏠Flat 2, MG Road 📮411001 📞9876543210'],
  ['in Hindi digits', 'Ravi Kumar\nFlat २, MG Road\n४११००१\n९८७६५४३२१०'],
  [
    'with invisible characters',
    '\ufeffRavi\u00a0Kumar\r\nFlat 2, MG Road\r\n411\u200b001\r\n\u202a9876543210\u202c',
  ],
  [
    'as a sentence',
    "I'm Ravi Kumar, I stay at Flat 2, MG Road in Pune and the pincode is 411001, call me on 9876543210",
  ],
])('reads an address written %s', (_, text) => {
  expect(split(text).address).toEqual(RAVI);
});

it('breaks a long address at the comma nearest its middle', () => {
  expect(
    addressWith({street: 'Flat 2, Lotus Apartments, MG Road, Near Bus Stand'}),
  ).toMatchObject({
    line1: 'Flat 2, Lotus Apartments',
    line2: 'MG Road, Near Bus Stand',
  });
});

it('takes no name from an address whose name is given apart', () => {
  expect(
    splitAddress('Sai Leela, MG Road, Pune 411001', tenPins, {hasName: false}),
  ).toMatchObject({
    address: {name: '', line1: 'Sai Leela, MG Road'},
  });
});

it.each([
  '',
  '🙏',
  'Thanks, I got the parcel',
  'Do you deliver to Pune?',
  'Your OTP is 411001',
])('finds no address in "%s"', text => {
  expect(splitAddress(text, tenPins)).toEqual({kind: 'no-address'});
});

it.each([
  [MAX_MESSAGE_LENGTH, 'address'],
  [MAX_MESSAGE_LENGTH + 1, 'too-long'],
])('answers a message of %i characters with "%s"', (length, kind) => {
  expect(splitAddress(messageWith().padEnd(length), tenPins).kind).toBe(kind);
});
