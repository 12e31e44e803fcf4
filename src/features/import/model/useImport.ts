import {useEffect, useRef, useState} from 'react';
import type {ImportPlan, ImportStep} from './importStep';
import {readOrders, type OrderList} from './orders/readOrders';
import {usePickOrderFile} from './usePickOrderFile';
import {useSaveImport} from './useSaveImport';

interface Import {
  step: ImportStep;
  chooseFile: () => Promise<void>;
  check: (plan: ImportPlan) => void;
  importOrders: (list: OrderList, plan: ImportPlan) => Promise<void>;
}

export function useImport(): Import {
  const pickOrderFile = usePickOrderFile();
  const saveImport = useSaveImport();
  const [step, setStep] = useState<ImportStep>({name: 'choose'});
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  async function chooseFile(): Promise<void> {
    setStep({name: 'reading'});
    setStep((await pickOrderFile()) ?? step);
  }

  async function importOrders(
    list: OrderList,
    plan: ImportPlan,
  ): Promise<void> {
    const orders = await readOrders(list, done =>
      setStep({name: 'importing', done, total: list.orders.length}),
    );
    // Going back halfway calls the import off.
    if (isOpen.current) {
      const outcome = await saveImport(orders, plan);
      setStep(outcome ? {name: 'done', outcome, plan} : {name: 'check', plan});
    }
  }

  return {
    step,
    chooseFile,
    check: plan => setStep({name: 'check', plan}),
    importOrders,
  };
}
