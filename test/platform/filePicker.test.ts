import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {filePicker} from '@/platform/filePicker';
import {contentOf, files} from '../support/memoryFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../support/memoryFileSystem'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  types: {allFiles: '*/*'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLED = {code: 'OPERATION_CANCELED'};
const ORIGINAL = 'content://downloads/7';
const BACKUP = {
  name: 'backup.json',
  mimeType: 'application/json',
  bytes: Uint8Array.of(1),
};

/** The seller will pick a file of three bytes. */
function offerFile({
  uri = ORIGINAL,
  path = ORIGINAL,
  size = 3 as number | null,
}): void {
  files.set(path, Buffer.of(1, 2, 3));
  jest.mocked(pick).mockResolvedValue([{uri, name: 'orders.csv', size}]);
  jest.mocked(keepLocalCopy).mockImplementation(async () => {
    files.set('/app/cache/1/picked', contentOf(path));
    return [
      {
        status: 'success',
        sourceUri: uri,
        localUri: 'file:///app/cache/1/picked',
      },
    ];
  });
}

beforeEach(() => {
  files.clear();
  jest.resetAllMocks();
});

describe('opening a file', () => {
  it('gives the name and bytes of a file at the limit', async () => {
    offerFile({});
    expect(await filePicker.pick(3)).toEqual({
      kind: 'picked',
      name: 'orders.csv',
      bytes: Uint8Array.of(1, 2, 3),
    });
  });

  it('leaves the original and no copy', async () => {
    offerFile({});
    await filePicker.pick(3);
    expect([...files.keys()]).toEqual([ORIGINAL]);
  });

  it('refuses a file over the limit without copying it', async () => {
    offerFile({});
    expect(await filePicker.pick(2)).toEqual({kind: 'too-large'});
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('refuses a file over the limit whose size was not told', async () => {
    offerFile({size: null});
    expect(await filePicker.pick(2)).toEqual({kind: 'too-large'});
  });

  it('deletes the copy that iOS made of a refused file', async () => {
    offerFile({
      uri: 'file:///app/tmp/my%20orders.csv',
      path: '/app/tmp/my orders.csv',
    });
    await filePicker.pick(2);
    expect(files.size).toBe(0);
  });

  it('takes a closed dialog as no error', async () => {
    jest.mocked(pick).mockRejectedValue(CANCELLED);
    expect(await filePicker.pick(3)).toEqual({kind: 'cancelled'});
  });
});

describe('saving a file', () => {
  const SAVED = {uri: ORIGINAL, name: 'backup.json', error: null};

  it('says that it was saved', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([SAVED]);
    expect(await filePicker.save(BACKUP)).toBe('saved');
  });

  it('takes a closed dialog as no error', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(CANCELLED);
    expect(await filePicker.save(BACKUP)).toBe('cancelled');
  });

  it('rejects when the library reports a failed write in its result', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{...SAVED, error: 'No data was copied'}]);
    await expect(filePicker.save(BACKUP)).rejects.toThrow('No data was copied');
  });
});
