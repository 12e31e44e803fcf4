const en = {};

const hi: typeof en = {};

export const notes = {en, hi};
