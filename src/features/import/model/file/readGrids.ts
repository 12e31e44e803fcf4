import {checkArchive} from './checkArchive';
import {decodeText} from './decodeText';
import type {Grids} from './grid';
import {readSeparatedText} from './readSeparatedText';
import {MAX_FILE_BYTES, refuse, type Refusal} from './refusal';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Starts an .xls, and also an .xlsx that has a password. */
const COMPOUND_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Many order panels export an HTML or XML table and name it .xls. */
const MARKUP = /^\s*<[a-z?!]/i;
const TABLE_TAG = /<(\w+:)?table[\s>]/i;
const OTHER_DOCUMENT = /^\s*(%PDF|BEGIN:VCARD|\{|\[\s*[{[])/;

const LOCKED = /password|encrypt/i;

function startsWith(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** The Excel library is large, so it loads only when a file needs it. */
async function readAsWorkbook(bytes: Uint8Array): Promise<Grids | Refusal> {
  const {readWorkbook} = await import('./readWorkbook');
  return readWorkbook(bytes);
}

async function readAsExcel(bytes: Uint8Array): Promise<Grids | Refusal> {
  const refusal = startsWith(bytes, ZIP_SIGNATURE) ? checkArchive(bytes) : null;
  return refusal ?? readAsWorkbook(bytes);
}

async function readAsText(bytes: Uint8Array): Promise<Grids | Refusal> {
  const text = decodeText(bytes);
  if (MARKUP.test(text) && TABLE_TAG.test(text)) {
    return readAsWorkbook(bytes);
  }
  if (MARKUP.test(text) || OTHER_DOCUMENT.test(text) || text.includes('\0')) {
    return refuse('not-a-spreadsheet');
  }
  return readSeparatedText(text);
}

/** Goes by what the file holds, since chat apps and panels misname files. */
export async function readGrids(bytes: Uint8Array): Promise<Grids | Refusal> {
  if (bytes.length > MAX_FILE_BYTES) {
    return refuse('too-large');
  }
  if (
    startsWith(bytes, ZIP_SIGNATURE) ||
    startsWith(bytes, COMPOUND_SIGNATURE)
  ) {
    return readAsExcel(bytes).catch((error: unknown) =>
      refuse(LOCKED.test(String(error)) ? 'password' : 'damaged'),
    );
  }
  return readAsText(bytes).catch(() => refuse('not-a-spreadsheet'));
}
