import {
  discardTemporary,
  withTemporaryFile,
} from '@/platform/files/temporaryFiles';
import {contentOf, files} from '../support/memoryFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../support/memoryFileSystem'),
);

const PDF = {name: 'labels.pdf', bytes: Uint8Array.of(1, 2, 3)};

beforeEach(() => files.clear());

it('writes a file of several chunks whole', async () => {
  const bytes = Uint8Array.from({length: 2_500_001}, (_, index) => index % 251);
  const written = await withTemporaryFile({...PDF, bytes}, async path =>
    contentOf(path),
  );
  expect(written.equals(bytes)).toBe(true);
});

it('keeps a slash in the name from making a folder', async () => {
  const path = await withTemporaryFile(
    {...PDF, name: 'Labels 7/1.pdf'},
    async given => given,
  );
  expect(path.split('/').at(-1)).toBe('Labels 7-1.pdf');
});

it('deletes the file when the work is done', async () => {
  expect(await withTemporaryFile(PDF, async () => files.size)).toBe(1);
  expect(files.size).toBe(0);
});

it('deletes the file when the work fails', async () => {
  const failing = () => Promise.reject(new Error('No printer'));
  await expect(withTemporaryFile(PDF, failing)).rejects.toThrow('No printer');
  expect(files.size).toBe(0);
});

it('deletes a file left by a dialog that never closed', async () => {
  await new Promise(opened => {
    void withTemporaryFile(
      {...PDF, name: 'backup.json'},
      () => new Promise(opened),
    );
  });
  await withTemporaryFile(PDF, async () => undefined);
  expect(files.size).toBe(0);
});

it.each(['/app/cache/scan.jpg', '/app/tmp/scan.jpg'])(
  'discards %s',
  async path => {
    files.set(path, Buffer.from('photo'));
    await discardTemporary(path);
    expect(files.has(path)).toBe(false);
  },
);

it("never discards the seller's original", async () => {
  files.set('/storage/DCIM/photo.jpg', Buffer.from('photo'));
  await discardTemporary('/storage/DCIM/photo.jpg');
  expect(files.size).toBe(1);
});
