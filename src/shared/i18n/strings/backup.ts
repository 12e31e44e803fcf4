const en = {
  title: 'Backup and restore',
  why: 'Nothing leaves this phone by itself. Save a backup somewhere safe, in case the phone is lost.',
  private: 'The file holds your customers’ addresses. Keep it private.',
  onThisPhone: 'On this phone',
  holds: {
    addressBook: 'Customers',
    queue: 'Labels in the queue',
    history: 'Printed labels',
    sheets: 'Your own sheets',
    printers: 'Bluetooth printers',
    rest: 'With the From address, logo, alignment and settings.',
  },
  save: 'Save a backup',
  saved: 'Backup saved',
  pick: 'Restore from a backup',
  restoreTitle: 'Restore this backup?',
  replaces: 'It replaces everything that Parchi now holds on this phone.',
  restore: 'Replace and restore',
  restored: 'Backup restored',
  problem: {
    foreign: 'This file is not a Parchi backup. Nothing was changed.',
    newer:
      'This backup is from a newer Parchi. Update the app first. Nothing was changed.',
    damaged: 'This backup is damaged. Try another copy. Nothing was changed.',
    'too-large':
      'This file is over {{max}} MB, too large to be a backup. Nothing was changed.',
    unreadable: 'The file could not be opened. Nothing was changed.',
    unsaved: 'The backup could not be saved there. Try another folder.',
  },
};

const hi: typeof en = {
  title: 'बैकअप और रीस्टोर',
  why: 'इस फ़ोन से कुछ भी अपने आप बाहर नहीं जाता। फ़ोन खो जाए तो काम आए, इसलिए बैकअप किसी सुरक्षित जगह रखें।',
  private: 'इस फ़ाइल में ग्राहकों के पते हैं। इसे सँभालकर रखें।',
  onThisPhone: 'इस फ़ोन में',
  holds: {
    addressBook: 'ग्राहक',
    queue: 'प्रिंट लिस्ट के लेबल',
    history: 'छपे हुए लेबल',
    sheets: 'आपकी बनाई शीटें',
    printers: 'ब्लूटूथ प्रिंटर',
    rest: 'साथ में दुकान का पता, लोगो, अलाइनमेंट और सेटिंग।',
  },
  save: 'बैकअप सेव करें',
  saved: 'बैकअप सेव हो गया',
  pick: 'बैकअप से वापस लाएँ',
  restoreTitle: 'यह बैकअप वापस लाएँ?',
  replaces: 'ऐप में अभी जो कुछ है, उसकी जगह यह आ जाएगा।',
  restore: 'हाँ, बदल दें',
  restored: 'बैकअप वापस आ गया',
  problem: {
    foreign: 'यह फ़ाइल इस ऐप का बैकअप नहीं है। कुछ नहीं बदला गया।',
    newer: 'यह बैकअप ऐप के नए वर्शन का है। पहले ऐप अपडेट करें। कुछ नहीं बदला गया।',
    damaged: 'यह बैकअप ख़राब है। दूसरी कॉपी आज़माएँ। कुछ नहीं बदला गया।',
    'too-large':
      'यह फ़ाइल {{max}} MB से बड़ी है, बैकअप इतना बड़ा नहीं होता। कुछ नहीं बदला गया।',
    unreadable: 'फ़ाइल खुल नहीं पाई। कुछ नहीं बदला गया।',
    unsaved: 'बैकअप वहाँ सेव नहीं हो पाया। दूसरा फ़ोल्डर चुनें।',
  },
};

export const backup = {en, hi};
