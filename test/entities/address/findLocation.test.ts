import {
  findLocation,
  isOnlyLocation,
} from '@/entities/address/model/findLocation';
import {addressWith, messageWith, RAVI} from './support';

const PUNE = {lat: 18.5204, lng: 73.8567};

it.each([
  '18.5204,73.8567',
  'Location: 18.5204° N, 73.8567° E',
  'lat 18.5204 long 73.8567',
  `18°31'13.44"N 73°51'24.12"E`,
  'geo:18.5204,73.8567',
  'https://maps.google.com/?q=18.5204,73.8567',
  'https://www.google.com/maps/search/?api=1&query=18.5204%2C73.8567',
  'https://www.google.com/maps/@18.5204,73.8567,17z',
  'https://maps.apple.com/?ll=18.5204,73.8567',
])('finds the point in %s', text => {
  expect(findLocation(text)).toEqual({kind: 'found', point: PUNE});
});

it('prefers the place in a link to the middle of its view', () => {
  const link =
    'https://www.google.com/maps/place/Shop/@18.6,73.9,12z/data=!3d18.5204!4d73.8567';
  expect(findLocation(link)).toEqual({kind: 'found', point: PUNE});
});

it.each([
  ['https://maps.app.goo.gl/Ab12Cd', 'short-link'],
  ['25.2048,55.2708', 'outside-india'],
  ['73.8567,18.5204', 'outside-india'],
  ['-18.5204,73.8567', 'outside-india'],
  ['Plot 12,75 Feet Road', 'none'],
  ['https://example.com/saree', 'none'],
])('answers %s with "%s"', (text, kind) => {
  expect(findLocation(text)).toEqual({kind});
});

it('stores the point on the address and reads no PIN in it', () => {
  expect(addressWith({below: '18.560001,73.560076'})).toEqual({
    ...RAVI,
    lat: 18.560001,
    lng: 73.560076,
  });
});

it.each([
  ['This is my location 18.5204,73.8567', true],
  ['https://maps.app.goo.gl/Ab12Cd', true],
  [messageWith({below: '18.5204,73.8567'}), false],
  ['This is my location', false],
])('tells whether %j is only a location', (text, isOnly) => {
  expect(isOnlyLocation(text)).toBe(isOnly);
});
