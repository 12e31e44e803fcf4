import {
  BLANK_ADDRESS_TEXT,
  type Address,
  type AddressText,
} from '@/entities/address/model/address';

// Every person, shop and phone number here is invented. Never dial one.

export const SAMPLE_SHOP: AddressText = {
  ...BLANK_ADDRESS_TEXT,
  name: 'Gulab Sarees',
  line1: '14 Johari Bazaar',
  city: 'Jaipur',
  state: 'Rajasthan',
  pin: '302003',
  phone: '9829011223',
};

export const RAVI: Address = {
  name: 'Ravi Kumar',
  line1: 'Flat 2, Shanti Kunj',
  line2: 'MG Road, Camp',
  city: 'Pune',
  state: 'Maharashtra',
  pin: '411001',
  phone: '9876543210',
  doubts: [],
};

export const SUNITA: Address = {
  name: 'सुनीता चौहान',
  line1: 'मकान नं 45',
  line2: 'शास्त्री नगर',
  city: 'जोधपुर',
  state: 'Rajasthan',
  pin: '342003',
  phone: '9829145736',
  doubts: [],
};

/** Sent two PINs. */
export const NITHIN: Address = {
  name: 'Nithin Kumar',
  line1: '33, 16th Main',
  line2: 'BTM 2nd Stage',
  city: 'Bengaluru',
  state: 'Karnataka',
  pin: '560076',
  phone: '9036581742',
  doubts: [{field: 'pin', reason: 'several', candidates: ['560076', '560029']}],
};

/** Sent a location pin. */
export const MOUMITA: Address = {
  name: 'Moumita Roy',
  line1: 'EC-40 Sector 5',
  line2: 'Salt Lake',
  city: 'Kolkata',
  state: 'West Bengal',
  pin: '700091',
  phone: '9007315428',
  lat: 22.5804,
  lng: 88.4378,
  doubts: [],
};

/** As long as real addresses get, and with no phone. */
export const LONG_ADDRESS: Address = {
  name: 'Dr. Venkata Lakshmi Narasimha Subrahmanyam',
  line1: 'Flat 1204, Tower C, Sri Venkateswara Residency, Phase 2',
  line2:
    'Opposite Government Girls Higher Secondary School, Usman Road, T Nagar',
  city: 'Chennai',
  state: 'Tamil Nadu',
  pin: '600017',
  phone: '',
  doubts: [{field: 'phone', reason: 'missing', candidates: []}],
};

const FIRST_NAMES = [
  'Aarav',
  'Bhavya',
  'Charu',
  'दीपक',
  'Eshan',
  'Farah',
  'गीता',
  'Harish',
  'Indu',
  'Jaya',
  'Kabir',
];
const LAST_NAMES = [
  'Apte',
  'Bora',
  'Chopra',
  'दुबे',
  'Iyengar',
  'Khan',
  'Lobo',
  'मिश्रा',
  'Nair',
  'Pillai',
  'Rao',
  'Sethi',
  'Vyas',
];
const STREETS = [
  'Station Road',
  'गांधी मार्ग',
  'Temple Street',
  'Lake View Colony',
  'Nehru Nagar',
  'पुराना बाज़ार',
  'Market Lane',
];
const TOWNS = [RAVI, SUNITA, NITHIN, MOUMITA, LONG_ADDRESS];

function cycled(words: string[], index: number): string {
  return words[index % words.length] ?? '';
}

/** Any number of different customers, the same ones on every run. */
export function manyAddresses(count: number): Address[] {
  return Array.from({length: count}, (_, index) => {
    const {city, state, pin} = TOWNS[index % TOWNS.length] ?? RAVI;
    return {
      name: `${cycled(FIRST_NAMES, index)} ${cycled(LAST_NAMES, index)}`,
      line1: `House ${index + 1}`,
      line2: cycled(STREETS, index),
      city,
      state,
      pin,
      phone: String(9_000_000_000 + index * 7919),
      doubts: [],
    };
  });
}
