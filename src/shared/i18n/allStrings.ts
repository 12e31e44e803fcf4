import type {Language} from './language';
import {about} from './strings/about';
import {address} from './strings/address';
import {addressBook} from './strings/addressBook';
import {alignment} from './strings/alignment';
import {app} from './strings/app';
import {backup} from './strings/backup';
import {common} from './strings/common';
import {contacts} from './strings/contacts';
import {history} from './strings/history';
import {importing} from './strings/importing';
import {label} from './strings/label';
import {notes} from './strings/notes';
import {paste} from './strings/paste';
import {print} from './strings/print';
import {printers} from './strings/printers';
import {queue} from './strings/queue';
import {review} from './strings/review';
import {scan} from './strings/scan';
import {settings} from './strings/settings';
import {share} from './strings/share';
import {sheetEditor} from './strings/sheetEditor';
import {sheets} from './strings/sheets';

/** Each file in strings/ holds one group, in both languages side by side. */
const GROUPS = {
  about,
  address,
  addressBook,
  alignment,
  app,
  backup,
  common,
  contacts,
  history,
  importing,
  label,
  notes,
  paste,
  print,
  printers,
  queue,
  review,
  scan,
  settings,
  share,
  sheetEditor,
  sheets,
};

export type Strings = {
  [Name in keyof typeof GROUPS]: (typeof GROUPS)[Name]['en'];
};

export function stringsIn(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(GROUPS).map(([name, group]) => [name, group[language]]),
  );
}
