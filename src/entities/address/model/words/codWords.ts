export const COD_TERMS = `
  cod, c o d, cash on delivery, pay on delivery, सीओडी, कैश ऑन डिलीवरी, कैश ऑन डिलिवरी, कैश आन डिलीवरी
`;

export const RUPEE_WORDS = 'rs inr rupee rupees rupaye रु रुपये रुपए';

/** Words that announce the amount, as in "Total 1450 COD". */
export const TOTAL_WORDS = 'amount amt total value collect राशि रकम';

/** Other words that may stand between "COD" and its amount. */
export const COD_LINKS = `
  of for is to be hai pe me ka karna kar do please pls है का
`;

export const REFUSING_WORDS = `
  not non dont without bina nahi nahin nhi mat बिना नहीं मत
`;
