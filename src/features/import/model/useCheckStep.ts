import {useMemo} from 'react';
import {usePinDirectory} from '@/entities/address/model/pinDirectoryContext';
import type {ColumnMapping} from '@/entities/column-mapping/model/columnMapping';
import {useColumnMappings} from '@/entities/column-mapping/model/useColumnMappings';
import type {ImportPlan} from './importStep';
import type {OrderTab} from './openOrderFile';
import type {OrderResult} from './orders/orderResult';
import {findOrders, type OrderList} from './orders/readOrders';
import {withoutCancelled} from './orders/withoutCancelled';

const PREVIEW_ORDERS = 5;

interface CheckStep {
  list: OrderList;
  preview: OrderResult[];
  cancelledCount: number;
  /** Without an address or a note, no row can become a label. */
  hasSomethingToPrint: boolean;
  setMapping: (mapping: ColumnMapping) => void;
  setTab: (tab: OrderTab) => void;
  setLeaveOutCancelled: (leaveOutCancelled: boolean) => void;
  setSaveToBook: (saveToBook: boolean) => void;
}

export function useCheckStep(
  plan: ImportPlan,
  onChange: (plan: ImportPlan) => void,
): CheckStep {
  const pins = usePinDirectory();
  const mappings = useColumnMappings();
  const {table} = plan.tab;
  const {line = [], note = []} = plan.mapping.main;
  const all = useMemo(
    () => findOrders(table, plan.mapping, pins),
    [table, plan.mapping, pins],
  );
  const notCancelled = useMemo(
    () => ({...all, orders: withoutCancelled(all.orders, table.headers)}),
    [all, table],
  );
  const list = plan.leaveOutCancelled ? notCancelled : all;
  const preview = useMemo(
    () => list.orders.slice(0, PREVIEW_ORDERS).map(list.read),
    [list],
  );

  return {
    list,
    preview,
    cancelledCount: all.orders.length - notCancelled.orders.length,
    hasSomethingToPrint: line.length + note.length > 0 && all.orders.length > 0,
    setMapping: mapping => onChange({...plan, mapping}),
    setTab(tab) {
      if (tab !== plan.tab) {
        const mapping = mappings.find(tab.table.headers) ?? tab.suggested;
        onChange({...plan, tab, mapping});
      }
    },
    setLeaveOutCancelled: leaveOutCancelled =>
      onChange({...plan, leaveOutCancelled}),
    setSaveToBook: saveToBook => onChange({...plan, saveToBook}),
  };
}
