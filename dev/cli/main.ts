import {importCommand} from './importCommand';
import {printCommand} from './printCommand';
import {splitCommand} from './splitCommand';

const USAGE = `Usage: npm run -s cli -- split FILE
       npm run -s cli -- import FILE
       npm run -s cli -- print JOB OUT`;

/** A command returns what to print, and throws to refuse. */
async function run([command, file, out]: string[]): Promise<string> {
  if (command === 'split' && file) {
    return splitCommand(file);
  }
  if (command === 'import' && file) {
    return importCommand(file);
  }
  if (command === 'print' && file && out) {
    return printCommand(file, out);
  }
  throw new Error(USAGE);
}

run(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
