const en = {};

const hi: typeof en = {};

export const addressBook = {en, hi};
