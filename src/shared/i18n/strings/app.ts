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
  failedTitle: 'यह स्क्रीन खुल नहीं पाई',
  failedText: 'आपके सेव किए लेबल और पते सुरक्षित हैं। फिर से कोशिश करें या वापस जाएँ।',
};

export const app = {en, hi};
