import type {Header} from '../columns/readHeader';

/** `paid` may be only an advance, and `online` only the way that was chosen. */
export type PaymentWord =
  'cod' | 'prepaid' | 'paid' | 'online' | 'part-paid' | 'unpaid';

export const COD_WORDS =
  /\bc\.?o\.?d\b|\bcodr\b|\bvpp\b|on ?delivery|to ?pay|कैश ऑन|सीओडी/i;

/** Each takes its words out of the text, so that "not paid" is not also "paid". */
const PAYMENT_WORDS: [PaymentWord, RegExp][] = [
  ['prepaid', /pre[ -]?paid|\bppd\b|\b(non|not?)[ -]?cod\b|प्रीपेड/i],
  [
    'part-paid',
    /\b(part(ial(ly)?|ly)?|half|advance)\b( paid)?|\bpp?(?=cod\b)|एडवांस/i,
  ],
  [
    'unpaid',
    /unpaid|not (paid|received|done)|pending|awaiting|failed|refund|void|\bdue\b|बाकी/i,
  ],
  ['cod', COD_WORDS],
  ['paid', /\b(paid|received|done)\b|जमा|हो गया/i],
  ['online', /online|\b(upi|card|neft|imps)\b|bank|wallet|ऑनलाइन/i],
  ['online', /g ?pay|google ?pay|phone ?pe|paytm|razorpay|payu|cashfree/i],
];

export const YES = /^(yes|y|true|1|haan|हाँ|हां)$/i;

const ONLY_MODE =
  /^(c\.?o\.?d|cash on delivery|pre[ -]?paid)(rs|cod|[^a-z])*$/i;

/** "COD" or "COD 1450", but not a remark that mentions it. */
export function isOnlyPaymentMode(cell: string): boolean {
  return ONLY_MODE.test(cell);
}

/** What a cell says about payment. A "yes" says what its header asks. */
export function readPaymentWords(cell: string, header: Header): PaymentWord[] {
  let text = YES.test(cell)
    ? header.words.join(' ')
    : cell.replaceAll('_', ' ');
  const found: PaymentWord[] = [];
  for (const [word, pattern] of PAYMENT_WORDS) {
    if (pattern.test(text)) {
      found.push(word);
      text = text.replace(pattern, ' ');
    }
  }
  return found;
}
