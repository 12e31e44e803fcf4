import type {FileToSave} from '@/shared/device/filePicker';
import {fileFontSource} from '../../dev/standIns/fileFontSource';
import {createStandIns} from '../../dev/standIns/standIns';
import {createMemoryRepository} from './memoryRepository';

function createClipboard() {
  const clipboard = {text: '', read: async () => clipboard.text};
  return clipboard;
}

function createFilePicker() {
  const picker = {
    /** What the seller picks next. Null is a cancelled dialog. */
    next: null as {name: string; bytes: Uint8Array} | null,
    saved: [] as FileToSave[],
    async pick(maxBytes: number) {
      if (!picker.next) {
        return {kind: 'cancelled'};
      }
      return picker.next.bytes.length > maxBytes
        ? {kind: 'too-large'}
        : {kind: 'picked', ...picker.next};
    },
    async save(file: FileToSave) {
      picker.saved.push(file);
      return 'saved';
    },
  };
  return picker;
}

export function createTestDevice(repository = createMemoryRepository()) {
  return createStandIns({
    repository,
    fontSource: fileFontSource,
    clipboard: createClipboard(),
    filePicker: createFilePicker(),
  });
}
