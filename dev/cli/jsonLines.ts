import {readFileSync} from 'node:fs';
import * as v from 'valibot';

/** Reads a JSON Lines file, and refuses it at the first line that does not fit. */
export function readJsonLines<Schema extends v.GenericSchema>(
  file: string,
  schema: Schema,
): v.InferOutput<Schema>[] {
  const lines = readFileSync(file, 'utf8').split('\n');
  return lines.flatMap((line, position) => {
    try {
      return line.trim() === ''
        ? []
        : [v.parse(schema, JSON.parse(line.trim()))];
    } catch (cause) {
      const reason = cause instanceof Error ? cause.message : String(cause);
      throw new Error(`${file}, line ${position + 1}: ${reason}`, {cause});
    }
  });
}
