import {cleanText} from '@/shared/drawing/text/cleanText';

it.each([
  ['makes fancy letters plain', '𝐑𝐚𝐯𝐢 Ｋ', 'Ravi K'],
  ['collapses white space', ' Flat\t2\n\u00a0MG  Road ', 'Flat 2 MG Road'],
  ['drops emoji, and keeps words apart', 'Priya🌸Shah ❤️', 'Priya Shah'],
  ['drops joined emoji, skin tones and flags', '👩🏽‍💻 Anu 🇮🇳', 'Anu'],
  ['keeps the digits of keycaps', 'Flat 4️⃣2️⃣', 'Flat 42'],
  ['keeps the letter of a boxed-letter emoji', 'Block Ⓜ️', 'Block M'],
  ['keeps trade marks', 'Gulab® ©', 'Gulab® ©'],
  ['keeps a half out of the house number', '12½ Park St', '12½ Park St'],
  ['never merges another figure into a number', '12⅓ and 7②', '12 1⁄3 and 7 2'],
  ['drops direction marks', '\u202a98765\u200e43210\u202c', '9876543210'],
  ['drops half of a broken emoji', 'Ravi\ud83d', 'Ravi'],
  ['keeps a joiner inside an Indian word', 'र्\u200dया', 'र्\u200dया'],
])('%s', (_, text, cleaned) => {
  expect(cleanText(text)).toBe(cleaned);
});
