import './setup';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '@/app/App';
import {openStores, type Stores} from '@/app/stores';
import {createTestDevice} from './testDevice';
import {tenPins} from './tenPins';

interface Options {
  device?: ReturnType<typeof createTestDevice>;
  /** Stores what the seller already has, before the app starts. */
  seed?: (stores: Stores) => void;
}

/** Starts the real App on stand-ins, and waits for its first screen. */
export async function openApp({
  device = createTestDevice(),
  seed,
}: Options = {}) {
  /** What is saved now, read afresh from storage. */
  const stored = () => openStores(device.repository);

  async function start() {
    await render(<App device={device} pins={tenPins} />);
    await screen.findAllByRole('heading');
  }

  if (seed) {
    const stores = await stored();
    await stores.database.commit(() => seed(stores));
  }
  await start();

  return {
    device,
    stored,
    async restart() {
      await screen.unmount();
      await start();
    },
  };
}

export async function tap(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

/** Replaces the text of the field with this label. */
export async function fill(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openFromMenu(item: string) {
  await tap('Open menu');
  // The drawer's animation never unhides its items under Jest.
  await fireEvent.press(
    await screen.findByRole('menuitem', {
      name: item,
      includeHiddenElements: true,
    }),
  );
}
