import {NIL, v5 as uuidOfText} from 'uuid';
import * as v from 'valibot';
import type {Database} from '@/shared/storage/database';
import {finiteNumber} from '@/shared/storage/schemas';
import {IMPORT_FIELDS, type ColumnMapping} from './columnMapping';

/** The mappings that the seller changed, each kept for its set of headers. */
export interface ColumnMappings {
  find: (headers: readonly string[]) => ColumnMapping | undefined;
  remember: (headers: readonly string[], mapping: ColumnMapping) => void;
  forget: (headers: readonly string[]) => void;
}

interface SavedMapping {
  id: string;
  mapping: ColumnMapping;
}

const columnsSchema = v.record(
  v.picklist(IMPORT_FIELDS),
  v.array(finiteNumber),
);

const savedSchema: v.GenericSchema<SavedMapping> = v.object({
  id: v.string(),
  mapping: v.object({main: columnsSchema, standIn: columnsSchema}),
});

/** Letter case and empty columns at the end make no difference. */
function idOf(headers: readonly string[]): string {
  return uuidOfText(headers.join('\t').trimEnd().toLowerCase(), NIL);
}

export function createColumnMappings(database: Database): ColumnMappings {
  const {store, put, remove} = database.collection<
    SavedMapping,
    readonly SavedMapping[]
  >({
    name: 'columnMappings',
    schema: savedSchema,
    toState: saved => saved,
  });

  return {
    find(headers) {
      const id = idOf(headers);
      return store.getState().find(saved => saved.id === id)?.mapping;
    },
    remember(headers, mapping) {
      // Two sheets with no header need not be laid out alike.
      if (headers.some(Boolean)) {
        put([{id: idOf(headers), mapping}]);
      }
    },
    forget: headers => remove([idOf(headers)]),
  };
}
