const en = {};

const hi: typeof en = {};

export const paste = {en, hi};
