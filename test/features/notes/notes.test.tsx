import {readNotes} from '@/features/notes/model/noteLines';
import {itemLabel} from '../../../dev/samples/sampleShop';
import {expectText, fill, tap, tapRow} from '../../support/app';
import {openShop} from '../../support/printing';

it('edits an item row', async () => {
  await openShop([itemLabel('Fragile')]);
  await tapRow('Fragile');
  await fill('Name or note', 'Glass inside');
  await tap('Save');
  await expectText('Glass inside');
});

it('refuses to save an empty item', async () => {
  await openShop([itemLabel('Fragile')]);
  await tapRow('Fragile');
  await fill('Name or note', ' ');
  await tap('Save');
  await expectText('Write a name or a note');
});

it('names the line that is too long for a label', () => {
  expect(readNotes(`Gift\n\n${'a'.repeat(201)}`).problem).toEqual({
    kind: 'too-long',
    line: 3,
  });
});

it('refuses more than 2,000 lines', () => {
  expect(readNotes('Gift\r\n'.repeat(2001)).problem).toEqual({
    kind: 'too-many',
  });
});
