const CLOCK = String.raw`(?:[01]?\d|2[0-3]):[0-5]\d`;
const AM_PM = String.raw` ?(?:[ap]\.?m\.?|पूर्वाह्न|अपराह्न)`;
/** Ticks, and the marks that recognition mistakes them for. */
const TICKS = String.raw` ?[✓✔√/vw]{1,3}`;

const TIME_ALONE = new RegExp(
  `^(?:edited )?${CLOCK}(?:${AM_PM})?(?:${TICKS})?$`,
  'i',
);
const TIME_AT_END = new RegExp(
  `(?:^| )(?:edited )?${CLOCK}(?:${AM_PM})?(?:${TICKS})?$`,
  'i',
);
const TIME_WITH_TICKS = new RegExp(`${CLOCK}(?:${AM_PM})?${TICKS}$`, 'i');
const TICKS_ALONE = /^[✓✔√/ ]+$/;
const CLOCK_OR_BATTERY = new RegExp(String.raw`^${CLOCK}|\d ?%`);
/** The signal bars and other icons come out as scraps of a few letters. */
const STATUS_WORD =
  /^(?:.{1,3}|\d\d?:\d\d|100%|v?o?lte\d?|wi-?fi|[\d.]*[km]b\/s)$/i;
const PRESENCE =
  /^(online|typing|last seen.*|business account|tap (here )?for.* info|ऑनलाइन|पिछली बार.*)[.…]*$/i;
const DAY =
  /^(today|yesterday|(mon|tues|wednes|thurs|fri|satur|sun)day|आज|कल)$/i;
const MESSAGE_BOX = /^\W*(type a message|message|मैसेज( लिखें)?|संदेश लिखें)[.…]*$/i;
const CHAT_NOTE =
  /^\W*(forwarded( many times)?|\d+ unread messages?|(you deleted )?this message( was deleted)?)$/i;
const ENCRYPTION_NOTE =
  /end-to-end|not even whatsapp|listen to(,| them)|in this chat can|learn more/i;

function isStatusBar(line: string): boolean {
  return (
    CLOCK_OR_BATTERY.test(line) &&
    line.split(' ').every(word => STATUS_WORD.test(word))
  );
}

function matchesAny(line: string, patterns: RegExp[]): boolean {
  return patterns.some(pattern => pattern.test(line));
}

/** The chat's title is what the seller calls the customer, not who the parcel is for. */
function withoutHeader(lines: string[]): string[] {
  const barLines = Math.max(
    lines.findIndex(line => !isStatusBar(line)),
    0,
  );
  const underTitle = lines[barLines + 1] ?? '';
  const hasTitle =
    PRESENCE.test(underTitle) ||
    (barLines > 0 && matchesAny(underTitle, [DAY, ENCRYPTION_NOTE]));
  return lines.slice(barLines + (hasTitle ? 1 : 0));
}

/** Keeps only the messages of a chat screenshot. Any other text comes back as it is. */
export function withoutChatScreen(text: string): string {
  const lines = text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  const isScreenshot =
    isStatusBar(lines[0] ?? '') ||
    lines.slice(-2).some(line => MESSAGE_BOX.test(line)) ||
    lines.some(line => matchesAny(line, [TIME_ALONE, TIME_WITH_TICKS])) ||
    lines.filter(line => matchesAny(line, [PRESENCE, DAY, TIME_AT_END]))
      .length > 1;
  if (!isScreenshot) {
    return lines.join('\n');
  }
  return withoutHeader(lines)
    .filter(
      line =>
        !matchesAny(line, [
          PRESENCE,
          DAY,
          MESSAGE_BOX,
          CHAT_NOTE,
          ENCRYPTION_NOTE,
          TICKS_ALONE,
        ]),
    )
    .map(line => line.replace(TIME_AT_END, ''))
    .filter(Boolean)
    .join('\n');
}
