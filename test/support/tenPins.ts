import type {PinDirectory} from '@/entities/address/model/pinDirectory';

const ROWS = [
  ['411001', 'Pune', 'Pune', 'Maharashtra', 18.52, 73.85],
  ['560001', 'Bengaluru', 'Bengaluru', 'Karnataka', 12.98, 77.6],
  ['560076', 'Bengaluru', 'Bengaluru', 'Karnataka', 12.89, 77.6],
  ['560029', 'Bengaluru', 'Bengaluru', 'Karnataka', 12.93, 77.6],
  ['342003', 'Jodhpur', 'Jodhpur', 'Rajasthan', 26.27, 73.01],
  ['302003', 'Jaipur', 'Jaipur', 'Rajasthan', 26.92, 75.83],
  ['700091', 'Kolkata', 'North 24 Parganas', 'West Bengal', 22.58, 88.43],
  ['110001', 'New Delhi', 'Central Delhi', 'Delhi', 28.63, 77.22],
  ['600017', 'Chennai', 'Chennai', 'Tamil Nadu', 13.04, 80.23],
  ['400001', 'Mumbai', 'Mumbai', 'Maharashtra', 18.94, 72.84],
] as const;

const RECORDS = ROWS.map(([pin, place, district, state, lat, lng]) => ({
  pin,
  place,
  district,
  state,
  lat,
  lng,
}));

export const tenPins: PinDirectory = {
  find: pin => RECORDS.find(record => record.pin === pin),
};
