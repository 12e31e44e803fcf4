const en = {
  title: 'Pick a contact',
  search: 'Search contacts',
  loading: 'Reading your contacts…',
  noName: 'No name',
  noAddress: 'No address saved',
  whichAddress: 'Which address?',
  deniedTitle: 'Parchi cannot see your contacts',
  deniedText:
    'Allow contacts in your phone’s settings to pick an address from them. They are only read, and never leave this phone.',
  emptyTitle: 'No contacts on this phone',
  emptyText: 'You can go back and paste or scan the address.',
  failedTitle: 'Your contacts could not be read',
};

const hi: typeof en = {
  title: 'कॉन्टैक्ट चुनें',
  search: 'कॉन्टैक्ट खोजें',
  loading: 'कॉन्टैक्ट पढ़े जा रहे हैं…',
  noName: 'बिना नाम',
  noAddress: 'पता सेव नहीं है',
  whichAddress: 'कौन-सा पता?',
  deniedTitle: 'कॉन्टैक्ट की अनुमति नहीं है',
  deniedText:
    'कॉन्टैक्ट से पता लेने के लिए फ़ोन की सेटिंग में अनुमति दें। वे सिर्फ़ पढ़े जाते हैं, फ़ोन से बाहर नहीं जाते।',
  emptyTitle: 'इस फ़ोन में कोई कॉन्टैक्ट नहीं',
  emptyText: 'वापस जाकर पता पेस्ट या स्कैन कर सकते हैं।',
  failedTitle: 'कॉन्टैक्ट पढ़े नहीं जा सके',
};

export const contacts = {en, hi};
