import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import type {Action} from '@/shared/ui/Touchable';
import type {ImportPlan} from '../../model/importStep';
import type {OrderList} from '../../model/orders/readOrders';
import {useCheckStep} from '../../model/useCheckStep';
import {FieldList} from './FieldList';
import {FileCard} from './FileCard';
import {Preview} from './Preview';

interface Props {
  plan: ImportPlan;
  onChange: (plan: ImportPlan) => void;
  onChooseFile: Action;
  onImport: (list: OrderList) => Promise<void>;
}

export function CheckStep({
  plan,
  onChange,
  onChooseFile,
  onImport,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {
    list,
    preview,
    cancelledCount,
    hasSomethingToPrint,
    setMapping,
    setTab,
    setLeaveOutCancelled,
    setSaveToBook,
  } = useCheckStep(plan, onChange);
  const {tab, mapping} = plan;
  const orderCount = hasSomethingToPrint ? list.orders.length : 0;

  const footer = (
    <>
      <SwitchRow
        label={t('importing.saveToBook')}
        value={plan.saveToBook}
        onChange={setSaveToBook}
      />
      <Button
        label={
          orderCount > 0
            ? t('importing.import', {count: orderCount})
            : t('importing.title')
        }
        icon="tray-arrow-down"
        disabled={orderCount === 0}
        onPress={() => onImport(list)}
      />
    </>
  );

  return (
    <Screen title={t('importing.title')} footer={footer}>
      <FileCard plan={plan} onChooseFile={onChooseFile} onChooseTab={setTab} />
      {cancelledCount > 0 && (
        <SwitchRow
          label={t('importing.leaveOutCancelled', {count: cancelledCount})}
          value={plan.leaveOutCancelled}
          onChange={setLeaveOutCancelled}
        />
      )}
      {orderCount > 0 && <Preview results={preview} />}
      {!hasSomethingToPrint && (
        <Notice text={t('importing.needsAddressColumn')} />
      )}
      <SectionTitle>{t('importing.columns')}</SectionTitle>
      {mapping !== tab.suggested && (
        <Notice
          text={t('importing.ownColumns')}
          action={{
            label: t('importing.reset'),
            onPress: () => setMapping(tab.suggested),
          }}
        />
      )}
      <FieldList table={tab.table} mapping={mapping} onChange={setMapping} />
    </Screen>
  );
}
