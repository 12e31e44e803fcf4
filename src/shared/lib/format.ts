const MOBILE_HALVES = /^(\d{5})(\d{5})$/;
/** The places for a comma: before the last three digits, then every two. */
const INDIAN_GROUPS = /\B(?=(\d\d)*\d{3}$)/g;

/** "98765 43210". Anything but ten digits is shown as it is. */
export function formatPhone(phone: string): string {
  return phone.replace(MOBILE_HALVES, '$1 $2');
}

/** A whole number with Indian digit grouping: "1,25,000". */
export function groupDigits(whole: number): string {
  return String(whole).replace(INDIAN_GROUPS, ',');
}

export function formatRupees(rupees: number): string {
  return `₹${groupDigits(rupees)}`;
}

/** Joins the parts that are not empty. */
export function joinFilled(
  parts: readonly (string | undefined)[],
  separator: string,
): string {
  return parts.filter(Boolean).join(separator);
}
