import {useState} from 'react';
import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useSettings} from '@/entities/settings/model/useSettings';
import type {Measure} from '@/entities/sheet/model/layoutRules';
import {
  PAPER_SIZES,
  type Paper,
  type SheetLayout,
} from '@/entities/sheet/model/sheet';
import {useSheet, useSheets} from '@/entities/sheet/model/useSheets';
import {useLeaveGuard} from '@/shared/navigation/useLeaveGuard';
import {useSave} from '@/shared/storage/useSave';
import {
  BLANK_SHEET_VALUES,
  layoutOf,
  sheetRules,
  sheetValuesOf,
  type SheetValues,
} from './sheetForm';

interface SheetEditor {
  form: UseFormReturn<SheetValues>;
  layout: SheetLayout | null;
  paper: Paper;
  choosePaper: (paper: Paper) => void;
  setMeasures: (measures: Partial<SheetLayout>) => void;
  submit: () => Promise<void>;
}

export function useSheetEditor({
  sheetId,
  copyOfId,
}: {sheetId?: string; copyOfId?: string} = {}): SheetEditor {
  const {t} = useTranslation();
  const sheets = useSheets();
  const settings = useSettings();
  const save = useSave();
  const sourceId = sheetId ?? copyOfId ?? null;
  const source = useSheet(sourceId);
  const [paper, setPaper] = useState(source.paper);
  const form = useForm({
    defaultValues:
      sourceId === null
        ? BLANK_SHEET_VALUES
        : sheetValuesOf(sheetId ? source.name : '', source),
    resolver: yupResolver(sheetRules(t)),
    mode: 'onTouched',
  });
  const layout = layoutOf(useWatch({control: form.control}));
  const leave = useLeaveGuard(form.formState.isDirty);

  function setMeasures(measures: Partial<SheetLayout>): void {
    for (const [measure, value] of Object.entries(measures)) {
      form.setValue(measure as Measure, String(value), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  function choosePaper(chosen: Paper): void {
    setPaper(chosen);
    setMeasures(chosen === 'custom' ? {} : PAPER_SIZES[chosen]);
  }

  async function store({name}: SheetValues): Promise<void> {
    if (!layout) {
      return;
    }
    const id = sheetId ?? uuid();
    const isSaved = await save(() => {
      sheets.putCustom({id, name, layout});
      if (!sheetId) {
        settings.update({lastSheetId: id, lastPrinterId: null});
      }
    });
    if (isSaved) {
      leave();
    }
  }

  return {
    form,
    layout,
    paper,
    choosePaper,
    setMeasures,
    submit: form.handleSubmit(store),
  };
}
