const en = {};

const hi: typeof en = {};

export const printers = {en, hi};
