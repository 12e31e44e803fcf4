import './setup';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {App} from '@/app/App';
import {openStores, type Stores} from '@/app/stores';
import type {Share} from '@/shared/device/shareInbox';
import './airplaneMode';
import {tenPins} from './tenPins';
import {createTestDevice} from './testDevice';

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
    queued: async () => (await stored()).queue.store.getState(),
    share: (share: Share) =>
      act(async () => device.shareInbox.receive([share])),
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

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function expectScreen(title: string | RegExp) {
  expect(await screen.findByRole('heading', {name: title})).toBeOnTheScreen();
}

export async function fieldText(label: string | RegExp) {
  return (await screen.findByLabelText(label)).props.value;
}

/** From an empty queue to Review. */
export async function pasteAndParse(message: string) {
  await tap('Paste');
  await fill('Customer’s message', message);
  await tap('Parse');
}

/** As when the seller comes back from the phone's settings. */
export async function returnToApp() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () =>
    listeners.forEach(([, listener]) => listener('active')),
  );
}

/** Taps the list row with this title. Its name here starts with its icon's glyph. */
export function tapRow(title: string) {
  return tap(new RegExp(`^\\W*${title}`));
}
