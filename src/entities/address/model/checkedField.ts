import type {Doubt, DoubtField, DoubtReason} from './address';

export interface CheckedField {
  value: string;
  doubt: Doubt | null;
}

export function certain(value: string): CheckedField {
  return {value, doubt: null};
}

/** The field is set to its first candidate, or left blank if it has none. */
export function doubtful(
  field: DoubtField,
  reason: DoubtReason,
  candidates: string[] = [],
): CheckedField {
  const doubt = {field, reason, candidates: [...new Set(candidates)]};
  return {value: candidates[0] ?? '', doubt};
}
