import {parseArgs} from 'node:util';
import {readJsonLines} from '../cli/jsonLines';
import {splitToJson} from '../cli/splitCommand';
import {faultsOf, type Fault} from './faultsOf';
import {sampleSchema} from './samples';

function score(file: string, showsFaults: boolean): void {
  const results = readJsonLines(file, sampleSchema).map(sample => {
    const got = splitToJson(sample.text);
    return {sample, got, faults: faultsOf(sample, got)};
  });
  const faulty = results.filter(({faults}) => faults.length > 0);
  const share = (count: number): string =>
    `${count} (${((100 * count) / results.length).toFixed(1)}%)`;
  const shareWith = (kind: Fault['kind']): string =>
    share(
      faulty.filter(({faults}) => faults.some(fault => fault.kind === kind))
        .length,
    );

  for (const {sample, got, faults} of showsFaults ? faulty : []) {
    console.log(JSON.stringify(sample.text));
    console.log(`  gave ${Object.values(got).filter(Boolean).join(' | ')}`);
    faults.forEach(({kind, detail}) => console.log(`  ${kind}: ${detail}`));
  }
  console.log(`${file}: ${results.length} samples
  entirely right   ${share(results.length - faulty.length)}
  silently wrong   ${shareWith('silent')}
  needless flag    ${shareWith('needless-flag')}`);
}

// Faults are shown only on request, so that a new batch can be scored unseen.
const {values, positionals: files} = parseArgs({
  options: {faults: {type: 'boolean', default: false}},
  allowPositionals: true,
});
if (files.length === 0) {
  console.error('Usage: npm run -s score -- [--faults] FILE...');
  process.exitCode = 1;
}
files.forEach(file => score(file, values.faults));
