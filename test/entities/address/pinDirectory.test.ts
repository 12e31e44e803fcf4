import {bundledPinDirectory as pins} from '@/entities/address/model/bundledPinDirectory';
import {checkPin} from '@/entities/address/model/checkPin';
import {openPackedPins, packPins} from '@/entities/address/model/packedPins';
import {findState} from '@/entities/address/model/states';
import packed from '../../../assets/pins.json';

it.each([
  ['411057', 'Pune', 'Maharashtra'],
  ['110092', 'New Delhi', 'Delhi'],
  ['410210', 'Navi Mumbai', 'Maharashtra'],
  ['560103', 'Bengaluru', 'Karnataka'],
  ['500081', 'Hyderabad', 'Telangana'],
  ['122001', 'Gurugram', 'Haryana'],
  ['831001', 'Jamshedpur', 'Jharkhand'],
  ['194101', 'Leh', 'Ladakh'],
  ['413102', 'Baramati', 'Maharashtra'],
])('places %s in %s, %s', (pin, place, state) => {
  expect(pins.find(pin)).toMatchObject({pin, place, state});
});

it.each(['411999', '999999', '411', '4110011', ''])(
  'does not hold "%s"',
  pin => {
    expect(pins.find(pin)).toBeUndefined();
  },
);

it('spells every state as the splitter does', () => {
  expect(packed.states.map(findState)).toEqual(packed.states);
});

it.each(['Tamil Nadu', 'Puducherry'])(
  'accepts %s for a PIN on their border',
  state => {
    expect(checkPin('605101', {city: '', state}, pins).doubt).toBeNull();
  },
);

it.each([
  ['411001', true],
  ['560001', false],
])('knows whether Kothrud is near %s', (pin, isNear) => {
  expect(pins.hasLocality?.('Kothrud', pin)).toBe(isNear);
});

it('gives back a record as it was packed', () => {
  const record = {
    pin: '396230',
    place: 'Silvassa',
    district: 'Valsad',
    state: 'Gujarat',
    otherStates: ['Goa'],
    lat: 20.27,
    lng: 73.01,
  };
  expect(openPackedPins(packPins([record], [])).find('396230')).toEqual(record);
});
