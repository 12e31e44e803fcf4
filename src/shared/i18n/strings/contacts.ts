const en = {};

const hi: typeof en = {};

export const contacts = {en, hi};
