import type {Contact} from '@/shared/device/contacts';

// Every person and phone number here is invented. Never dial one.
export const SAMPLE_CONTACTS: Contact[] = [
  {
    id: 'one-address',
    name: 'Kavita Menon',
    phones: ['+91 98450 12378'],
    addresses: [
      {
        street: '22 Church Street',
        city: 'Bengaluru',
        state: 'KA',
        postcode: '560001',
      },
    ],
  },
  {
    id: 'two-of-each',
    name: 'Imran Shaikh',
    phones: ['098200 55421', '99300 77812'],
    addresses: [
      {
        street: '5 Mint Road, Fort',
        city: 'Mumbai',
        state: '',
        postcode: '400001',
      },
      {street: 'Shop 9, MG Road', city: 'Pune', state: '', postcode: '411001'},
    ],
  },
  {
    id: 'one-text',
    name: 'रमेश सोनी',
    phones: ['9414098765'],
    addresses: [
      {street: '12 चौड़ा रास्ता, जयपुर 302003', city: '', state: '', postcode: ''},
    ],
  },
  {id: 'no-address', name: 'Tara Das', phones: ['9007011234'], addresses: []},
];
