import type {Clipboard} from '@/shared/device/clipboard';
import type {FilePicker} from '@/shared/device/filePicker';
import type {FontSource} from '@/shared/device/fontSource';

export const browserFontSource: FontSource = {
  async read(fileName) {
    const response = await fetch(`/assets/assets/fonts/${fileName}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};

export const browserClipboard: Clipboard = {
  read: () => navigator.clipboard.readText(),
};

export function objectUrl(bytes: Uint8Array, mimeType: string): string {
  return URL.createObjectURL(new Blob([bytes.slice()], {type: mimeType}));
}

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) {
      return {kind: 'cancelled'};
    }
    if (file.size > maxBytes) {
      return {kind: 'too-large'};
    }
    return {
      kind: 'picked',
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    };
  },
  save({name, mimeType, bytes}) {
    const link = document.createElement('a');
    link.href = objectUrl(bytes, mimeType);
    link.download = name;
    link.click();
    return Promise.resolve('saved');
  },
};
