import {useMemo, useState} from 'react';
import {
  ADDRESS_FIELDS,
  BLANK_ADDRESS_TEXT,
  type Address,
  type AddressText,
  type Doubt,
  type DoubtField,
} from '../address';
import {checkAddress} from '../checkAddress';
import {addressLine} from '../describeAddress';
import {usePinDirectory} from '../pinDirectoryContext';
import {
  hasEdits,
  startDraft,
  withCandidate,
  withConfirmed,
  withField,
  withPlaceReplaced,
} from './addressDraft';
import {draftAddress} from './draftAddress';

/** Several times the longest real line, and small enough to store safely. */
export const MAX_FIELD_LENGTH = 500;

/** Unlike a doubt, this stops the address from being saved. */
export interface AddressError {
  field: keyof AddressText;
  kind: 'empty' | 'too-long';
}

export interface AddressEditor {
  fields: AddressText;
  address: Address;
  /** The doubts to show. A blank form does not open covered in amber. */
  doubts: Doubt[];
  error: AddressError | null;
  hasEdits: boolean;
  setField: (field: keyof AddressText, text: string) => void;
  choose: (field: DoubtField, candidate: string) => void;
  confirm: (doubt: Doubt) => void;
  takePlaceFromPin: () => void;
  /** Whether the address can be saved. From then on, `error` says why not. */
  validate: () => boolean;
}

function errorIn(address: Address): AddressError | null {
  const tooLong = ADDRESS_FIELDS.find(
    field => address[field].length > MAX_FIELD_LENGTH,
  );
  if (tooLong) {
    return {field: tooLong, kind: 'too-long'};
  }
  return addressLine(address) === '' ? {field: 'line1', kind: 'empty'} : null;
}

/** Without an original, the form starts blank. */
export function useAddressEditor(
  original?: Address,
  message?: string,
): AddressEditor {
  const pins = usePinDirectory();
  const [draft, setDraft] = useState(() =>
    startDraft(
      original ?? checkAddress(BLANK_ADDRESS_TEXT, pins),
      pins,
      message,
    ),
  );
  const [isValidated, setValidated] = useState(false);
  const address = useMemo(() => draftAddress(draft, pins), [draft, pins]);
  const error = errorIn(address);

  return {
    fields: draft.fields,
    address,
    doubts: address.doubts.filter(
      doubt => original !== undefined || doubt.reason !== 'missing',
    ),
    error: isValidated ? error : null,
    hasEdits: hasEdits(draft),
    setField: (field, text) =>
      setDraft(last => withField(last, field, text, pins)),
    choose: (field, candidate) =>
      setDraft(last => withCandidate(last, field, candidate, pins)),
    confirm: doubt => setDraft(last => withConfirmed(last, doubt)),
    takePlaceFromPin: () => setDraft(last => withPlaceReplaced(last, pins)),
    validate() {
      setValidated(true);
      return error === null;
    },
  };
}
