import {withoutChatScreen} from '@/features/scan/model/withoutChatScreen';

const ADDRESS = 'Anil Verma\n7 Nehru Lane\nJodhpur 342003';

it.each([
  [
    'a status bar, title and presence',
    `9:05 VoLTE 4G 61%\nAnil Customer\nlast seen today at 8:50 am\n${ADDRESS}`,
  ],
  [
    'a title with no presence',
    `21:14\n5G 100%\n+91 99999 88888\nYesterday\n${ADDRESS}\n21:10`,
  ],
  ['a time at the end of a line', `${ADDRESS} 10:38 AM\nMessage`],
  ['ticks that were misread', `${ADDRESS} 4:07 pm V/`],
  ['the Hindi message box', `आज\n${ADDRESS}\nमैसेज`],
  ['a forwarded mark', `Forwarded\n${ADDRESS}\n6:30 pm`],
  [
    'the note on encryption',
    `Messages and calls are end-to-end encrypted. Only\npeople in this chat can read, listen to, or share them.\n${ADDRESS}\nType a message`,
  ],
])('leaves out %s', (_, screenshot) => {
  expect(withoutChatScreen(screenshot)).toBe(ADDRESS);
});

it.each([
  `${ADDRESS}\nOpen 10:00 to 18:30`,
  'Anil Verma\nOnline\n7 Nehru Lane',
  `Flat 4G\n${ADDRESS}`,
  `5G, Om Apts\n${ADDRESS}`,
  `3G\n${ADDRESS}`,
])('leaves a printed address as it is: %j', text => {
  expect(withoutChatScreen(text)).toBe(text);
});

it('keeps a short first message of a cropped screenshot', () => {
  expect(withoutChatScreen(`Anil Jain 10:38 am\n7 Nehru Lane\n10:39 am`)).toBe(
    'Anil Jain\n7 Nehru Lane',
  );
});
