import {cleanText} from '@/shared/drawing/text/cleanText';

/** A comma between two digits, as in "Plot 12,13", belongs to the number. */
const PARTING_COMMA = /(?<!\d),|,(?!\d)/;

/** A line of an address, parted where its writer parted it. */
export function commaParts(line: string): string[] {
  return cleanText(line)
    .split(PARTING_COMMA)
    .map(part => part.trim())
    .filter(Boolean);
}
