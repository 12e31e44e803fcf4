import {openApp, tap} from '../../support/app';

type App = Awaited<ReturnType<typeof openApp>>;

export async function pickFile(app: App, bytes: Uint8Array) {
  app.device.filePicker.next = {name: 'orders.csv', bytes};
  await tap(/^Choose (a|another) file$/);
}

/** From an empty queue to whatever follows picking this file. */
export async function openImport(bytes: Uint8Array) {
  const app = await openApp();
  await tap('Import');
  await pickFile(app, bytes);
  return app;
}
