import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {packPins} from '@/entities/address/model/packedPins';
import type {PinRef} from '@/entities/address/model/pinDirectory';
import {commonestFirst} from './commonestFirst';
import {largeCityOf, placeOfPin, townName, wholeTownName} from './placeOfPin';
import {
  fetchDeliveryOffices,
  fetchPostOffices,
  type DeliveryOffice,
  type PostOffice,
} from './sources';
import {statesOfPin} from './statesOfPin';

const ASSET = path.join(__dirname, '../../assets/pins.json');

function groupByPin(offices: PostOffice[]): Map<string, PostOffice[]> {
  const groups = new Map<string, PostOffice[]>();
  for (const office of offices) {
    groups.set(office.pin, [...(groups.get(office.pin) ?? []), office]);
  }
  return groups;
}

/** The median, because some offices are placed in the wrong district. To about a kilometre. */
function middleDegrees(degrees: number[]): number {
  const sorted = degrees.toSorted((a, b) => a - b);
  return Number(sorted[Math.floor(sorted.length / 2)]?.toFixed(2));
}

function toRecord(
  pin: string,
  offices: PostOffice[],
  delivery: DeliveryOffice | undefined,
): PinRef {
  const [district = ''] = commonestFirst(
    offices.map(office => townName(office.district)),
  );
  const [state = '', ...otherStates] = statesOfPin(pin, offices);
  return {
    pin,
    place: placeOfPin(pin, offices, delivery) ?? district,
    district,
    state,
    otherStates,
    lat: middleDegrees(offices.map(office => office.lat)),
    lng: middleDegrees(offices.map(office => office.lng)),
  };
}

const postOffices = fetchPostOffices();
const deliveryOffices = fetchDeliveryOffices();
const records = [...groupByPin(postOffices)]
  .map(([pin, offices]) => toRecord(pin, offices, deliveryOffices.get(pin)))
  .sort((a, b) => a.pin.localeCompare(b.pin));

const localities = postOffices
  .filter(({pin}) => largeCityOf(Number(pin)))
  .map(({pin, name}) => ({pin, name: wholeTownName(name)}));

writeFileSync(
  ASSET,
  `${JSON.stringify(packPins(records, localities), null, 1)}\n`,
);
console.log(`Wrote ${records.length} PINs to ${path.relative('.', ASSET)}`);
