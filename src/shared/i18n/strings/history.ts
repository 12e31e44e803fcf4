const en = {
  search: 'Search name, phone, PIN or order',
  kept: 'Printed labels are kept for {{days}} days.',
  addAll: 'Queue again',
  addOne: 'Queue {{name}} again',
  emptyTitle: 'Nothing printed yet',
  emptyText:
    'Labels that you print are kept here for {{days}} days, so you can print them again.',
  clear: 'Clear this list',
  clearTitle: 'Clear the printed list?',
  clearMessage:
    'You will not be able to print these again from here. The queue and the address book stay as they are.',
};

const hi: typeof en = {
  search: 'नाम, फ़ोन, पिन या ऑर्डर खोजें',
  kept: 'छपे हुए लेबल {{days}} दिन तक यहाँ रहते हैं।',
  addAll: 'फिर से जोड़ें',
  addOne: '{{name}} को फिर से लिस्ट में जोड़ें',
  emptyTitle: 'अभी कुछ नहीं छपा',
  emptyText: 'छपे हुए लेबल {{days}} दिन तक यहाँ रहते हैं, ताकि आप उन्हें दोबारा छाप सकें।',
  clear: 'यह लिस्ट खाली करें',
  clearTitle: 'छपे हुए सारे लेबल हटाएँ?',
  clearMessage:
    'फिर ये यहाँ से दोबारा नहीं छप सकेंगे। प्रिंट लिस्ट और पता डायरी वैसी ही रहेंगी।',
};

export const history = {en, hi};
