import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BusyState} from '@/shared/ui/BusyState';
import {Screen} from '@/shared/ui/Screen';
import {useImport} from '../model/useImport';
import {CheckStep} from './check/CheckStep';
import {ChooseStep} from './ChooseStep';
import {ProgressStep} from './ProgressStep';
import {RefusedStep} from './RefusedStep';
import {ResultStep} from './result/ResultStep';

export function ImportScreen(): ReactNode {
  const {t} = useTranslation();
  const {step, chooseFile, check, importOrders} = useImport();

  switch (step.name) {
    case 'choose':
      return <ChooseStep onChooseFile={chooseFile} />;
    case 'reading':
      return (
        <Screen title={t('importing.title')}>
          <BusyState label={t('importing.reading')} />
        </Screen>
      );
    case 'refused': {
      const {refusal, plan} = step;
      return (
        <RefusedStep
          refusal={refusal}
          onChooseFile={chooseFile}
          onChooseColumns={plan && (() => check(plan))}
        />
      );
    }
    case 'check':
      return (
        <CheckStep
          plan={step.plan}
          onChange={check}
          onChooseFile={chooseFile}
          onImport={list => importOrders(list, step.plan)}
        />
      );
    case 'importing':
      return <ProgressStep done={step.done} total={step.total} />;
    case 'done':
      return (
        <ResultStep
          outcome={step.outcome}
          onCheckColumns={() => check(step.plan)}
        />
      );
  }
}
