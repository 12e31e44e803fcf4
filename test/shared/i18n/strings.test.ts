import {stringsIn} from '@/shared/i18n/allStrings';

function flatten(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

const english = flatten(stringsIn('en'));
const hindi = flatten(stringsIn('hi'));

function blanksByKey(strings: [string, string][]) {
  return Object.fromEntries(
    strings.map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

it('has the same keys, with the same blanks, in both languages', () => {
  expect(blanksByKey(hindi)).toEqual(blanksByKey(english));
});

it('leaves no English sentence among the Hindi', () => {
  const THREE_ENGLISH_WORDS_ONLY =
    /^[^\u0900-\u097f]*[a-z]+ [a-z]+ [a-z]+[^\u0900-\u097f]*$/i;
  expect(
    hindi.filter(([, text]) => THREE_ENGLISH_WORDS_ONLY.test(text)),
  ).toEqual([]);
});
