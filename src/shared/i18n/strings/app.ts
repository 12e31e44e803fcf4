const en = {
  name: 'Parchi',
  tagline: 'Parcel labels for your shop',
  promise: 'Addresses stay on this phone.',
  menu: {
    Queue: 'Print queue',
    AddressBook: 'Address book',
    History: 'Printed',
    Sheets: 'Sheets',
    Settings: 'Settings',
  },
  unreadData:
    'Some saved data could not be read, so it is not shown or backed up. It has not been erased. Try opening Parchi again.',
  failedTitle: 'This screen could not open',
  failedText:
    'Your saved labels and addresses are safe. Try again, or go back.',
};

const hi: typeof en = {
  name: 'पर्ची',
  tagline: 'आपकी दुकान के पार्सल लेबल',
  promise: 'पते इसी फ़ोन में रहते हैं।',
  menu: {
    Queue: 'प्रिंट लिस्ट',
    AddressBook: 'पता डायरी',
    History: 'छपे हुए लेबल',
    Sheets: 'शीट',
    Settings: 'सेटिंग',
  },
  unreadData:
    'कुछ सेव किया डेटा पढ़ा नहीं जा सका, इसलिए वह न दिखेगा न बैकअप में जाएगा। वह मिटा नहीं है। पर्ची को दोबारा खोलकर देखें।',
  failedTitle: 'यह स्क्रीन खुल नहीं पाई',
  failedText: 'आपके सेव किए लेबल और पते सुरक्षित हैं। फिर से कोशिश करें या वापस जाएँ।',
};

export const app = {en, hi};
