import {str as crc32} from 'crc-32';
import dayjs from 'dayjs';
import * as v from 'valibot';
import type {FileToSave} from '@/shared/device/filePicker';
import {STORAGE_FORMAT} from '@/shared/storage/buckets';
import type {Contents, Database} from '@/shared/storage/database';
import {timestamp} from '@/shared/storage/schemas';

/** Ten times what a full address book, queue and printed list come to. */
export const MAX_BACKUP_MB = 100;

const OPENING = '{"app":"parchi"';

export interface Backup {
  kind: 'backup';
  savedAt: string;
  contents: Contents;
}

export interface BackupRefusal {
  kind: 'foreign' | 'newer' | 'damaged';
}

const headSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({app: v.literal('parchi'), format: v.number()}),
);

const bodySchema = v.object({
  format: v.literal(STORAGE_FORMAT),
  savedAt: timestamp,
  crc32: v.number(),
  contents: v.record(v.string(), v.array(v.unknown())),
});

/** A changed digit would still be valid JSON, and would lose a parcel. */
function checksumOf(contents: Contents): number {
  return crc32(JSON.stringify(contents));
}

export function writeBackup(contents: Contents, savedAt: Date): FileToSave {
  const file = {
    app: 'parchi',
    format: STORAGE_FORMAT,
    savedAt,
    crc32: checksumOf(contents),
    contents,
  };
  return {
    name: `parchi-backup-${dayjs(savedAt).format('YYYY-MM-DD')}.json`,
    mimeType: 'application/json',
    bytes: new TextEncoder().encode(JSON.stringify(file)),
  };
}

export function readBackup(
  bytes: Uint8Array,
  accepts: Database['accepts'],
): Backup | BackupRefusal {
  const text = new TextDecoder().decode(bytes);
  const head = v.safeParse(headSchema, text);
  if (!head.success) {
    return {kind: text.startsWith(OPENING) ? 'damaged' : 'foreign'};
  }
  if (head.output.format > STORAGE_FORMAT) {
    return {kind: 'newer'};
  }
  const file = head.output;
  const isWhole =
    v.is(bodySchema, file) &&
    file.crc32 === checksumOf(file.contents) &&
    accepts(file.contents);
  return isWhole
    ? {kind: 'backup', savedAt: file.savedAt, contents: file.contents}
    : {kind: 'damaged'};
}
