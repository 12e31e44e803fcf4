import {useState} from 'react';
import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useAddressEditor,
  type AddressEditor,
} from '@/entities/address/model/draft/useAddressEditor';
import {usePinDirectory} from '@/entities/address/model/pinDirectoryContext';
import {unansweredCod} from '@/entities/label/model/unansweredCod';
import {queuedTest} from '@/entities/queue/model/queueRow';
import {useQueue} from '@/entities/queue/model/useQueue';
import {useSave} from '@/shared/storage/useSave';
import {
  labelOf,
  parcelRules,
  parcelValuesOf,
  type ParcelValues,
} from './parcelForm';
import {useBookChoice, type BookChoice} from './useBookChoice';
import type {Subject} from './useReviewSubject';

interface ReviewForm {
  editor: AddressEditor;
  parcel: UseFormReturn<ParcelValues>;
  bookChoice: BookChoice;
  isRepeat: boolean;
  hasEdits: boolean;
  /** Tells whether the address was valid and is now saved. */
  submit: () => Promise<boolean>;
}

export function useReviewForm(subject: Subject): ReviewForm {
  const {t} = useTranslation();
  const queue = useQueue();
  const save = useSave();
  const {label, goesTo} = subject;
  const [isQueued] = useState(() =>
    queuedTest(goesTo === 'new-row' ? queue.store.getState() : []),
  );
  const pins = usePinDirectory();
  const [offeredRupees] = useState(() => unansweredCod(label, pins));
  const editor = useAddressEditor(label?.snapshot, label?.message);
  const bookChoice = useBookChoice(subject, editor.address);
  const parcel = useForm({
    // A location that is shared while this row is open joins the form.
    values: parcelValuesOf(subject, offeredRupees),
    resetOptions: {keepDirtyValues: true},
    resolver: yupResolver(parcelRules(t)),
    mode: 'onTouched',
  });

  function store(values: ParcelValues): void {
    const edited = {...label, ...labelOf(editor.address, values)};
    if (bookChoice.isOn) {
      edited.addressId = bookChoice.saveEntry(edited.snapshot);
    }
    const row = {id: subject.rowId, label: edited, copies: values.copies};
    if (goesTo === 'new-row') {
      queue.addRows([row]);
    } else if (row.id !== undefined) {
      queue.edit(row.id, row.label);
      queue.setCopies([row.id], row.copies);
    }
  }

  async function submit(): Promise<boolean> {
    let isSaved = false;
    if (editor.validate()) {
      await parcel.handleSubmit(async values => {
        isSaved = await save(() => store(values));
      })();
    }
    return isSaved;
  }

  return {
    editor,
    parcel,
    bookChoice,
    isRepeat: isQueued(editor.address),
    hasEdits:
      Object.keys(parcel.formState.dirtyFields).length > 0 || editor.hasEdits,
    submit,
  };
}
