import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import type {Browser} from 'playwright-core';

const FIRST_BUNDLE_MS = 600_000;

async function freePort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs what `npm run dev` runs, on a port of its own. */
export async function startPreview() {
  const port = await freePort();
  const server = spawn(process.execPath, ['dev/preview/serve.js'], {
    env: {...process.env, PORT: String(port)},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise((resolve, reject) => {
    server.stdout.on(
      'data',
      text => String(text).includes('Parchi is at') && resolve(null),
    );
    server.on('exit', () => reject(new Error('The preview stopped')));
  });
  return {url: `http://localhost:${port}`, stop: () => server.kill()};
}

/** A new seller's phone, with the developer panel beside it. */
export async function openPhone(browser: Browser, url: string) {
  const page = await browser.newPage({
    locale: 'en-IN',
    viewport: {width: 1100, height: 900},
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on(
    'console',
    message => message.type() === 'error' && errors.push(message.text()),
  );
  // Saving a file while the tests run must not reload the page.
  await page.routeWebSocket(/hot/, () => undefined);
  const phone = page.locator('#phone');
  await page.goto(url, {timeout: FIRST_BUNDLE_MS});

  return {
    page,
    errors,
    panel: page.locator('#panel'),
    tap: (name: string | RegExp, role = 'button') =>
      phone.getByRole(role, {name, exact: true}).click(),
    fill: (label: string, text: string) =>
      phone.getByRole('textbox', {name: label, exact: true}).fill(text),
    see: (text: string) =>
      phone.getByText(text, {exact: true}).filter({visible: true}).waitFor(),
    seeGone: (text: string) =>
      phone.getByText(text, {exact: true}).waitFor({state: 'detached'}),
    copy: (text: string) =>
      page.evaluate(copied => navigator.clipboard.writeText(copied), text),
  };
}
