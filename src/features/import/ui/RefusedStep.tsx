import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import type {Action} from '@/shared/ui/Touchable';
import {describeRefusal} from '../model/describeRefusal';
import type {Refusal} from '../model/file/refusal';

interface Props {
  refusal: Refusal;
  onChooseFile: Action;
  onChooseColumns?: Action;
}

export function RefusedStep({
  refusal,
  onChooseFile,
  onChooseColumns,
}: Props): ReactNode {
  const {t} = useTranslation();
  const isEmpty = refusal.cause === 'no-addresses';
  return (
    <Screen
      title={t('importing.title')}
      footer={
        <Button
          label={t('importing.chooseAnother')}
          icon="folder-open-outline"
          onPress={onChooseFile}
        />
      }>
      <EmptyState
        icon={isEmpty ? 'file-search-outline' : 'file-alert-outline'}
        tone={isEmpty ? 'accent' : 'danger'}
        {...describeRefusal(refusal, t)}>
        {onChooseColumns && (
          <Button
            kind="soft"
            label={t('importing.chooseColumnsMyself')}
            onPress={onChooseColumns}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
