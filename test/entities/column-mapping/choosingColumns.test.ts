import {
  chooseColumn,
  clearField,
} from '@/entities/column-mapping/model/columnMapping';

const MAPPING = {main: {line: [3], phone: [4]}, standIn: {phone: [5, 6]}};

it('joins address columns in the order they are chosen', () => {
  expect(chooseColumn(MAPPING, 'line', 1).main.line).toEqual([3, 1]);
});

it('drops an address column that is chosen again', () => {
  expect(chooseColumn(MAPPING, 'line', 3).main.line).toEqual([]);
});

it('swaps the phone column, and keeps the other stand-ins', () => {
  expect(chooseColumn(MAPPING, 'phone', 5)).toEqual({
    main: {line: [3], phone: [5]},
    standIn: {phone: [6]},
  });
});

it('clears a field with its stand-ins', () => {
  expect(clearField(MAPPING, 'phone')).toEqual({
    main: {line: [3], phone: []},
    standIn: {phone: []},
  });
});
