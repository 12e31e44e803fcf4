const en = {};

const hi: typeof en = {};

export const sheetEditor = {en, hi};
