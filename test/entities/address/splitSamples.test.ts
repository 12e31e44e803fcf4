import {readdirSync} from 'node:fs';
import path from 'node:path';
import {separateAddresses} from '@/entities/address/model/split/separateAddresses';
import {readJsonLines} from '../../../dev/cli/jsonLines';
import {splitToJson} from '../../../dev/cli/splitCommand';
import {faultsOf, type Fault} from '../../../dev/score/faultsOf';
import {sampleSchema, type Sample} from '../../../dev/score/samples';

const FOLDER = path.join(__dirname, '../../fixtures/messages');
/** Flagged on purpose: a mobile grouped as a landline is, and three words before "House". */
const FLAGGED_THOUGH_CLEAR = ['d093', 'f106'];

function unexpectedFaults(sample: Sample): Fault[] {
  const mayFlag =
    'id' in sample && FLAGGED_THOUGH_CLEAR.includes(sample.id ?? '');
  return faultsOf(sample, splitToJson(sample.text)).filter(
    ({kind}) => !(mayFlag && kind === 'needless-flag'),
  );
}

describe.each(readdirSync(FOLDER))('%s', file => {
  const samples = readJsonLines(path.join(FOLDER, file), sampleSchema);

  it('is split as it is labelled', () => {
    const faults = samples.flatMap(sample =>
      unexpectedFaults(sample).map(fault => ({
        text: sample.text,
        ...fault,
      })),
    );
    expect(faults).toEqual([]);
  });

  it('has no message that is taken for several addresses', () => {
    expect(
      samples.filter(({text}) => separateAddresses(text).length > 1),
    ).toEqual([]);
  });
});
