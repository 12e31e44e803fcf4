const en = {};

const hi: typeof en = {};

export const importing = {en, hi};
