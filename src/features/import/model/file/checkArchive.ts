import {unzipSync, type UnzipFileInfo} from 'fflate';
import {refuse, type Refusal} from './refusal';

/** The parts that hold cells, in Excel's and LibreOffice's formats. */
const SHEET_PART = /^(xl[\\/]worksheets[\\/]|content\.xml$)/i;
/** Room for 2,000 rows of 150 filled columns. */
const MAX_SHEET_BYTES = 16 * 1024 * 1024;

function listSheets(bytes: Uint8Array): UnzipFileInfo[] {
  const parts: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter(part) {
      parts.push(part);
      return false;
    },
  });
  return parts.filter(({name}) => SHEET_PART.test(name));
}

/**
 * An .xlsx is a zip archive. Its list of contents shows at once what a phone
 * would need a minute of unpacking to learn.
 */
export function checkArchive(bytes: Uint8Array): Refusal | null {
  const sheets = listSheets(bytes);
  if (sheets.length === 0) {
    return refuse('not-a-spreadsheet');
  }
  const size = sheets.reduce((sum, sheet) => sum + sheet.originalSize, 0);
  return size > MAX_SHEET_BYTES ? refuse('too-many-rows') : null;
}
