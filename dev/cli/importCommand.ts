import {readFile} from 'node:fs/promises';
import {bundledPinDirectory} from '@/entities/address/model/bundledPinDirectory';
import type {Label} from '@/entities/label/model/label';
import {describeRefusal} from '@/features/import/model/describeRefusal';
import {refuse, type Refusal} from '@/features/import/model/file/refusal';
import {openOrderFile} from '@/features/import/model/openOrderFile';
import {
  findOrders,
  readOrders,
} from '@/features/import/model/orders/readOrders';
import {createI18n} from '@/shared/i18n/createI18n';
import {toAddressJson} from './addressJson';

function toLabelJson(label: Label): object {
  if (label.kind === 'item') {
    return {item: label.text};
  }
  const {snapshot, payment, orderRef, note} = label;
  return {
    ...toAddressJson(snapshot),
    payment: payment?.kind,
    codRupees: payment?.kind === 'cod' ? payment.rupees : undefined,
    orderRef,
    note,
  };
}

function toError(refusal: Refusal): Error {
  const {title, text} = describeRefusal(refusal, createI18n('en').t);
  return new Error(`${title}. ${text}`);
}

export async function importCommand(path: string): Promise<string> {
  const file = await openOrderFile(await readFile(path), bundledPinDirectory);
  if (file.kind === 'refused') {
    throw toError(file);
  }
  if (!file.hasAddresses) {
    throw toError(refuse('no-addresses'));
  }
  const {table, suggested} = file.likeliest;
  const {labels, failures} = await readOrders(
    findOrders(table, suggested, bundledPinDirectory),
  );
  return JSON.stringify({
    labels: labels.map(toLabelJson),
    failedRows: failures.map(({rowNumber}) => rowNumber),
  });
}
