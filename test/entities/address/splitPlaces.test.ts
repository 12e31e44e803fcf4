import {findState} from '@/entities/address/model/states';
import {addressWith, linesOf} from './support';

it.each([
  ['560001', 'Bengaluru', 'Karnataka'],
  ['Bangalore 560001', 'Bangalore', 'Karnataka'],
  ['Hydrabad 500001', 'Hydrabad', 'Telangana'],
  ['Thane West, MH 400601, India', 'Thane West', 'Maharashtra'],
  ['Cuttack, Orissa 753001', 'Cuttack', 'Odisha'],
  ['Pune, Maharshtra 411001', 'Pune', 'Maharashtra'],
  ['Pune, Dist Pune 411001', 'Pune', 'Maharashtra'],
  ['जि० मथुरा उ०प्र० 281001', 'मथुरा', 'Uttar Pradesh'],
  ['Orai (U.P.) 411001', 'Orai', 'Uttar Pradesh'],
  ['New Delhi, Delhi 110001', 'New Delhi', 'Delhi'],
])('reads "%s" as %s, %s, and prints neither twice', (place, city, state) => {
  expect(addressWith({place})).toMatchObject({
    line1: 'Flat 2, MG Road',
    line2: '',
    city,
    state,
  });
});

it.each([
  'Near Punjab National Bank',
  '2 Delhi Road',
  'Bank of Baroda',
  'Hotel Rajasthan',
  '4 Baroda House',
  'P.O+P.S- Salem',
  'A-12 MP Nagar',
  'Hall 4, IIT Madras',
])('finds no town or state in "%s"', street => {
  const address = addressWith({street});
  expect(address).toMatchObject({
    city: 'Pune',
    state: 'Maharashtra',
    doubts: [],
  });
  expect(linesOf(address)).toBe(street);
});

it.each([
  ['tamilnadu', 'Tamil Nadu'],
  ['U.P.', 'Uttar Pradesh'],
  ['J&K', 'Jammu and Kashmir'],
  ['राजस्थान', 'Rajasthan'],
  ['Uttaranchal', 'Uttarakhand'],
  ['Uttar Prdesh', 'Uttar Pradesh'],
  ['Mainpuri', undefined],
  ['', undefined],
])('gives the state of "%s" as %s', (text, state) => {
  expect(findState(text)).toBe(state);
});
