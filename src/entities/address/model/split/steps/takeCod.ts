import {takeMatches, type Message} from '../message';

const COD = String.raw`(?:\bc\.?o\.?d(?![a-z])\.?|\b(?:cash|pay) on delivery|सीओडी|कैश [ऑआओ]न डि[लि-ी]+वरी)`;
const RUPEES = String.raw`(?:₹|rs\b\.?|rs(?=\d)|inr|rupees?|rupaye|रुप[येए]+|रु\.?|/-)`;
const LINKS = String.raw`(?:[ :=*(-]|amount|amt|order|total|of|for|is|hai|pe|me|karna|kar do|please|pls|राशि|रकम|है|${RUPEES}){0,12}`;
/** Six plain digits are a PIN unless they are marked as money, and more are a phone. */
const AMOUNT = String.raw`([1-9]\d?(?:,\d\d)?,\d{3}|[1-9]\d{1,4}|(?<=${RUPEES} ?)[1-9]\d{5})(?:\.00?)?`;
const NUMBER_GOES_ON = String.raw`\d|[./-]\d| \d{3,5}\b|[a-qt-z]`;

const MENTION = new RegExp(COD, 'i');
const COD_THEN_AMOUNT = new RegExp(
  `${COD}${LINKS}${AMOUNT}(?!${NUMBER_GOES_ON})`,
  'gi',
);
const AMOUNT_THEN_COD = new RegExp(
  String.raw`(?:^|, |${RUPEES} ?|\b(?=[\d,]{2,9} ?${RUPEES}))${AMOUNT} ?${RUPEES}? ?(?:ka |का )?${COD}`,
  'gim',
);
const REFUSED = new RegExp(
  String.raw`(?:\bno|\bnot|\bnon|without|n'?t want|bina|बिना)[ -]${COD}|${COD}[ \d₹,/-]{1,12}(?:not|nahi|nhi|mat|नहीं|मत)(?![a-z])`,
  'i',
);

/** The cash-on-delivery amount that a message mentions, in whole rupees. */
export function takeCod(message: Message): number | null {
  const {text} = message;
  if (!MENTION.test(text) || REFUSED.test(text)) {
    return null;
  }
  for (const pattern of [COD_THEN_AMOUNT, AMOUNT_THEN_COD]) {
    const amount = [...text.matchAll(pattern)][0]?.[1];
    if (amount) {
      takeMatches(message, pattern, 'dropped');
      return Number(amount.replaceAll(',', ''));
    }
  }
  return null;
}
