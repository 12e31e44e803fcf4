import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PrintDialog, PrintDocument} from '@/shared/device/printDialog';

interface DialogState {
  documents: PrintDocument[];
  shrinksLongJobs: boolean;
  failing: boolean;
}

export interface PrintDialogStandIn extends PrintDialog {
  store: StoreApi<DialogState>;
}

/** Keeps every document that it is given. */
export function createPrintDialogStandIn(): PrintDialogStandIn {
  const store = createStore<DialogState>(() => ({
    documents: [],
    shrinksLongJobs: false,
    failing: false,
  }));
  return {
    store,
    get shrinksLongJobs() {
      return store.getState().shrinksLongJobs;
    },
    print(document) {
      if (store.getState().failing) {
        return Promise.reject(new Error('The print dialog did not open'));
      }
      store.setState(({documents}) => ({documents: [...documents, document]}));
      return Promise.resolve();
    },
  };
}
