import {readdirSync} from 'node:fs';
import path from 'node:path';
import {separateAddresses} from '@/entities/address/model/split/separateAddresses';
import {readJsonLines} from '../../../dev/cli/jsonLines';
import {splitToJson} from '../../../dev/cli/splitCommand';
import {faultsOf} from '../../../dev/score/faultsOf';
import {sampleSchema} from '../../../dev/score/samples';

const FOLDER = path.join(__dirname, '../../fixtures/messages');

describe.each(readdirSync(FOLDER))('%s', file => {
  const samples = readJsonLines(path.join(FOLDER, file), sampleSchema);

  it('is split as it is labelled', () => {
    const faults = samples.flatMap(sample =>
      faultsOf(sample, splitToJson(sample.text)).map(fault => ({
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
