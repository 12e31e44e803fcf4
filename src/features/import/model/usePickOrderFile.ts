import {usePinDirectory} from '@/entities/address/model/pinDirectoryContext';
import {useColumnMappings} from '@/entities/column-mapping/model/useColumnMappings';
import {useDevice} from '@/shared/device/device';
import {MAX_FILE_BYTES, refuse} from './file/refusal';
import type {ImportStep} from './importStep';
import {openOrderFile} from './openOrderFile';

/** Lets the seller pick a file, and gives the step that follows, or null if none is picked. */
export function usePickOrderFile(): () => Promise<ImportStep | null> {
  const {filePicker} = useDevice();
  const pins = usePinDirectory();
  const mappings = useColumnMappings();

  async function open(
    fileName: string,
    bytes: Uint8Array,
  ): Promise<ImportStep> {
    const file = await openOrderFile(bytes, pins);
    if (file.kind === 'refused') {
      return {name: 'refused', refusal: file};
    }
    const {tabs, likeliest: tab, hasAddresses} = file;
    const remembered = mappings.find(tab.table.headers);
    const mapping = remembered ?? tab.suggested;
    const plan = {
      fileName,
      tabs,
      tab,
      mapping,
      leaveOutCancelled: true,
      saveToBook: false,
    };
    return hasAddresses || remembered
      ? {name: 'check', plan}
      : {name: 'refused', refusal: refuse('no-addresses'), plan};
  }

  return async () => {
    const pick = await filePicker.pick(MAX_FILE_BYTES).catch(() => null);
    if (pick === null || pick.kind === 'too-large') {
      return {name: 'refused', refusal: refuse(pick?.kind ?? 'damaged')};
    }
    return pick.kind === 'picked' ? open(pick.name, pick.bytes) : null;
  };
}
