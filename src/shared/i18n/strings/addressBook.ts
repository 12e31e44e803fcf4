const en = {
  add: 'Add a customer',
  search: 'Search name, phone, town or PIN',
  count_one: '{{count, number}} customer. Tap to add to the queue.',
  count_other: '{{count, number}} customers. Tap one to add to the queue.',
  emptyTitle: 'No customers yet',
  emptyText:
    'Switch on “Save to address book” when you review an address, and next time it is one tap away.',
  deleteTitle: 'Delete this customer?',
  deleteMessage:
    '{{name}} will be taken out of the address book. Labels in the queue stay as they are.',
};

const hi: typeof en = {
  add: 'ग्राहक जोड़ें',
  search: 'नाम, फ़ोन, शहर या पिन खोजें',
  count_one: '{{count, number}} ग्राहक। प्रिंट लिस्ट में जोड़ने के लिए दबाएँ।',
  count_other: '{{count, number}} ग्राहक। प्रिंट लिस्ट में जोड़ने के लिए नाम दबाएँ।',
  emptyTitle: 'अभी कोई ग्राहक नहीं',
  emptyText:
    'पता जाँचते समय “पता डायरी में सेव करें” चालू करें। अगली बार वह एक टैप में मिल जाएगा।',
  deleteTitle: 'यह ग्राहक हटाएँ?',
  deleteMessage: '{{name}} का पता डायरी से हट जाएगा। प्रिंट लिस्ट के लेबल वैसे ही रहेंगे।',
};

export const addressBook = {en, hi};
