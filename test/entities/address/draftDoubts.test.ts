import type {Address, AddressText} from '@/entities/address/model/address';
import {bundledPinDirectory} from '@/entities/address/model/bundledPinDirectory';
import {checkAddress} from '@/entities/address/model/checkAddress';
import {
  startDraft,
  withCandidate,
  withConfirmed,
  withField,
  withPlaceReplaced,
  type AddressDraft,
} from '@/entities/address/model/draft/addressDraft';
import {draftAddress} from '@/entities/address/model/draft/draftAddress';
import {
  locationText,
  pointIn,
} from '@/entities/address/model/draft/locationText';
import {splitAddress} from '@/entities/address/model/split/splitAddress';
import {RAVI} from '../../../dev/samples/sampleAddresses';
import {RAVI_MESSAGE, TWO_PINS_MESSAGE} from '../../support/messages';
import {tenPins} from '../../support/tenPins';

function draftOf(message: string) {
  return startDraft(splitAddress(message, tenPins).address, tenPins, message);
}

const draftFrom = (address: Address) => startDraft(address, tenPins);

function after(draft: AddressDraft, edits: Partial<AddressText>) {
  const edited = Object.entries(edits).reduce(
    (last, [field, text]) => withField(last, field, text, tenPins),
    draft,
  );
  return draftAddress(edited, tenPins);
}

const reasonsOf = (address: Address) =>
  address.doubts.map(doubt => doubt.reason);

it('keeps a doubt from the message while other fields are edited', () => {
  expect(
    reasonsOf(after(draftOf(TWO_PINS_MESSAGE), {name: 'Ravi K', city: 'Camp'})),
  ).toEqual(['several']);
});

it('settles a doubt when its first candidate is chosen', () => {
  expect(reasonsOf(after(draftOf(TWO_PINS_MESSAGE), {pin: '411001'}))).toEqual(
    [],
  );
});

it('lets a typed PIN replace a city and state that came from the directory', () => {
  expect(after(draftOf(TWO_PINS_MESSAGE), {pin: '560001'})).toMatchObject({
    city: 'Bengaluru',
    state: 'Karnataka',
    doubts: [],
  });
});

it('keeps the city that the customer wrote, and doubts a PIN from elsewhere', () => {
  const address = after(draftOf(RAVI_MESSAGE), {pin: '560001'});
  expect(address.city).toBe('Pune');
  expect(reasonsOf(address)).toEqual(['other-town']);
});

it('takes the place from the PIN when asked to', () => {
  const draft = withField(draftOf(RAVI_MESSAGE), 'pin', '560001', tenPins);
  expect(after(withPlaceReplaced(draft, tenPins), {})).toMatchObject({
    city: 'Bengaluru',
    state: 'Karnataka',
    doubts: [],
  });
});

it('doubts the PIN when the state is changed to another one', () => {
  expect(reasonsOf(after(draftFrom(RAVI), {state: 'Kerala'}))).toEqual([
    'other-state',
  ]);
});

it('settles a PIN from another state when the state is mended', () => {
  const draft = draftFrom(checkAddress({...RAVI, state: 'Kerala'}, tenPins));
  expect(reasonsOf(after(draft, {state: 'MH'}))).toEqual([]);
});

it('does not raise again a doubt that was confirmed before saving', () => {
  expect(
    reasonsOf(after(draftFrom({...RAVI, pin: '411069'}), {line2: 'Camp'})),
  ).toEqual([]);
});

it('lets a confirmation lapse when the value changes', () => {
  const draft = draftFrom(checkAddress({...RAVI, pin: '411069'}, tenPins));
  const confirmed = withConfirmed(draft, draft.original.doubts[0]);
  expect(reasonsOf(after(confirmed, {}))).toEqual([]);
  expect(reasonsOf(after(confirmed, {pin: '411070'}))).toEqual([
    'not-in-directory',
  ]);
});

it('writes a round location so that it reads back', () => {
  expect(pointIn(locationText({lat: 19, lng: 73.5}))).toEqual({
    lat: 19,
    lng: 73.5,
  });
});

it.each([
  ['Matru Chhaya', 'Matru Chhaya, Flat 2'],
  ['', 'Flat 2'],
])('trades a name in the lines for the guess "%s"', (name, line1) => {
  const draft = draftFrom({...RAVI, name, line1: 'Ravi Kumar, Flat 2'});
  expect(
    withCandidate(draft, 'name', 'Ravi Kumar', tenPins).fields,
  ).toMatchObject({name: 'Ravi Kumar', line1});
});

it('leaves a street alone that merely holds the picked name', () => {
  const draft = draftFrom({...RAVI, line1: 'Flat 2, Rajiv Gandhi Nagar'});
  expect(
    withCandidate(draft, 'name', 'Rajiv Gandhi', tenPins).fields.line1,
  ).toBe('Flat 2, Rajiv Gandhi Nagar');
});

it('doubts a new PIN in the same state while the old PIN’s town stands', () => {
  const draft = withField(
    draftFrom(RAVI),
    'pin',
    '440001',
    bundledPinDirectory,
  );
  expect(reasonsOf(draftAddress(draft, bundledPinDirectory))).toEqual([
    'other-town',
  ]);
});
