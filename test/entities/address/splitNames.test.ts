import {addressWith, doubtOn, linesOf, RAVI} from './support';

it.each([
  'Asha',
  'asha rao',
  'Dr. (Mrs.) Asha Rao',
  'Wg. Cdr. A.K. Rao (Retd)',
  'M.P. Rao',
  'Asha. R',
  "Anne-Marie D'Cruz",
  'Kashmir Singh',
  'Kripa Rao',
  'M/s Rao & Sons',
  'Rao Book Depot',
  'श्रीमती आशा राव',
  'கவிதா ரமேஷ்',
])('is sure of the name "%s"', name => {
  expect(addressWith({name})).toEqual({...RAVI, name});
});

it.each([
  'To,\nRavi Kumar',
  'Please send it to Ravi Kumar',
  'This is Ravi Kumar',
  'Ravi Kumar ko bhej do',
  'bhai Ravi Kumar',
  'Ravi Kumar HOME',
])('finds the name in %j', name => {
  expect(addressWith({name})).toEqual(RAVI);
});

it.each(['S/O Mohan Lal', 'c/o Asha Rao', 'co Asha Rao', 'पुत्र मोहन लाल'])(
  'puts "%s" in the address lines',
  relation => {
    const address = addressWith({name: `Ravi Kumar ${relation}`});
    expect(address).toMatchObject({name: 'Ravi Kumar', doubts: []});
    expect(linesOf(address)).toBe(`${relation}, Flat 2, MG Road`);
  },
);

it.each([
  '',
  'Good morning',
  'Near Bus Stand',
  'Shanti Niwas',
  'Kothrud',
  'C/O Asha Rao',
  'காந்தி தெரு',
])('finds no name in "%s"', name => {
  expect(doubtOn('name', addressWith({name}))?.reason).toBe('missing');
});

it.each([
  'Hello Asha Rao',
  'Paid to Asha Rao',
  'Asha, please send it soon',
  'Ravi (Bunty)',
  'Name: Rao, Asha',
  '"Sai Leela"',
  'Mango Thokku 500g',
  'Rose Quartz - 2',
  'Ravi Kumar / Asha Rao',
  'Asha Rani 5harma',
  'V.P.O. Khanda Kheri',
])('is unsure of the name in %j', name => {
  expect(doubtOn('name', addressWith({name}))?.reason).toBe('unsure');
});

it('is unsure where a long name runs into the address', () => {
  const address = addressWith({
    name: '',
    street: 'ravi kumar gokul 12 mg road',
  });
  expect(doubtOn('name', address)?.reason).toBe('unsure');
});

it('offers both of two names', () => {
  expect(doubtOn('name', addressWith({above: 'Asha Rao'}))?.candidates).toEqual(
    ['Asha Rao', 'Ravi Kumar'],
  );
});

it('takes no name from after a house number', () => {
  const address = addressWith({name: '', street: '148, Sai Leela'});
  expect(address).toMatchObject({name: '', line1: '148, Sai Leela'});
});

it.each([
  ['Ravi Kumar Yadav h no 12 MG Road', 'Ravi Kumar Yadav'],
  ['please send the dhoti to Ravi Kumar, 12 MG Road', 'Ravi Kumar'],
  [
    'send the two big jars of lime and chilli achar to Ravi Kumar, 12 MG Road',
    'Ravi Kumar',
  ],
  ['Ravi Kumar\nSri Lakshmi, 12 MG Road', 'Ravi Kumar'],
])('is sure of the name in %j', (start, name) => {
  expect(addressWith({name: start, street: ''})).toMatchObject({
    name,
    doubts: [],
  });
});
