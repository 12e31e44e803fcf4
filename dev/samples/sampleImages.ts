/** What recognition would read from each picture. The stand-ins use a name as its path. */
export const SAMPLE_IMAGES: Record<string, string | null> = {
  'Printed address':
    'To,\nMeera Joshi\n18 Park Street, Camp\nPune 411001\nPh 98220 45671',
  'Hindi address':
    'सुनीता चौहान\nमकान नं 45, शास्त्री नगर\nजोधपुर 342003\nमो. 9829145736',
  'WhatsApp screenshot': [
    '10:42 4G 85%',
    'Anil Customer',
    'online',
    'Today',
    'Anil Verma',
    '7 Nehru Lane, Sardarpura',
    'Jodhpur 342003 10:38 am',
    '9414023876 10:39 am',
    'ok 10:40 am ✓✓',
    'Type a message',
  ].join('\n'),
  'Misread digit': 'Meera Joshi\n18 Park Street, Camp\nPune 411O01\n9822045671',
  'Blank wall': '',
  'Unreadable file': null,
};
