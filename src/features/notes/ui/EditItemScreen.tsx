import type {ReactNode} from 'react';
import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {labelTitle} from '@/entities/label/model/describeLabel';
import {COPIES} from '@/entities/queue/model/queueRow';
import {useQueue, useQueueRows} from '@/entities/queue/model/useQueue';
import {SampleLabel} from '@/entities/settings/ui/SampleLabel';
import {textRule} from '@/shared/lib/formRules';
import type {ScreenProps} from '@/shared/navigation/screenProps';
import {useLeaveGuard} from '@/shared/navigation/useLeaveGuard';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useSave} from '@/shared/storage/useSave';
import {Button} from '@/shared/ui/Button';
import {CountStepper} from '@/shared/ui/CountStepper';
import {FormField} from '@/shared/ui/FormField';
import {Screen} from '@/shared/ui/Screen';
import {MAX_NOTE_LENGTH} from '../model/noteLines';

export function EditItemScreen({route}: ScreenProps<'EditItem'>): ReactNode {
  const {rowId} = route.params;
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const queue = useQueue();
  const save = useSave();
  const row = useQueueRows().find(({id}) => id === rowId);
  const form = useForm({
    defaultValues: {
      text: row ? labelTitle(row.label) : '',
      copies: row?.copies ?? 1,
    },
    resolver: yupResolver(
      yup.object({
        text: textRule(MAX_NOTE_LENGTH, t).required(t('notes.empty')),
        copies: yup.number().defined(),
      }),
    ),
  });
  const [text, copies] = useWatch({
    control: form.control,
    name: ['text', 'copies'],
  });
  const leave = useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async values => {
    const isSaved = await save(() => {
      queue.edit(rowId, {kind: 'item', text: values.text});
      queue.setCopies([rowId], values.copies);
    });
    if (isSaved) {
      leave();
    }
  });

  return (
    <Screen
      title={t('notes.editTitle')}
      footer={<Button label={t('common.save')} onPress={submit} />}>
      <FormField
        control={form.control}
        name="text"
        label={t('notes.text')}
        wraps
      />
      <CountStepper
        label={t('queue.copies')}
        value={copies}
        limits={COPIES}
        onChange={value => form.setValue('copies', value, {shouldDirty: true})}
      />
      <SampleLabel label={{kind: 'item', text}} />
      <Button
        kind="plain"
        icon="format-size"
        label={t('notes.changeSize')}
        onPress={() => navigation.navigate('LabelText')}
      />
    </Screen>
  );
}
