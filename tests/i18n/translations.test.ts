import { ErrorCode } from '../../src/api/generated/api';
import { hasArabicScript } from '../../src/i18n/bidi';
import { createI18n, TRANSLATIONS } from '../../src/i18n/createI18n';

const PLURAL_FORMS = {
  ar: ['few', 'many', 'one', 'other', 'two', 'zero'],
  en: ['one', 'other'],
  id: ['other'],
  ur: ['one', 'other'],
};

function listMessages(node, path = []) {
  if (typeof node !== 'string')
    return Object.entries(node).flatMap(([name, child]) => listMessages(child, [...path, name]));
  const [key, pluralForm] = path.join('.').split(/_(zero|one|two|few|many|other)$/);
  return [{ key, pluralForm, text: node }];
}

/** Maps each key to the sorted, distinct values that `selectValues` finds in its messages. */
function collectByKey(language, selectValues) {
  const messagesByKey = Object.groupBy(
    listMessages(TRANSLATIONS[language]),
    (message) => message.key,
  );
  return Object.fromEntries(
    Object.entries(messagesByKey).map(([key, messages]) => [
      key,
      [...new Set(messages.flatMap(selectValues))].sort(),
    ]),
  );
}

test.each(['ar', 'id', 'ur'])('%s has the keys and placeholders of English', (language) => {
  const listPlaceholders = ({ text }) => text.match(/{{.*?}}/g) ?? [];
  expect(collectByKey(language, listPlaceholders)).toEqual(collectByKey('en', listPlaceholders));
});

test.each(Object.entries(PLURAL_FORMS))(
  'every plural in %s has the forms %j',
  (language, expectedForms) => {
    const listForms = ({ pluralForm }) => pluralForm ?? [];
    expect(collectByKey(language, listForms)).toEqual(
      collectByKey('en', ({ pluralForm }) => (pluralForm ? expectedForms : [])),
    );
  },
);

test('every server error code has a translation', () => {
  expect(Object.keys(TRANSLATIONS.en.errors.codes).sort()).toEqual(Object.values(ErrorCode).sort());
});

test('Arabic selects its dual form without a native Intl.PluralRules', () => {
  expect(createI18n('ar').t('pilgrims.count', { count: 2 })).toBe('حاجان');
});

test('a code inside Arabic text is isolated as left-to-right', () => {
  expect(createI18n('ar').t('housing.roomTitle', { number: '101-A' })).toBe(
    'غرفة \u200F\u2066101-A\u2069',
  );
});

test('user text is interpolated literally', () => {
  expect(
    createI18n('en').t('pilgrims.receivedToast', { name: '<b>$& {{name}} $t(common.back)' }),
  ).toBe('<b>$& {{name}} $t(common.back) received');
});

test.each(['ar', 'ur'])(
  'no sentence in %s starts with a Latin letter, which would reverse it',
  (language) => {
    const sentences = listMessages(TRANSLATIONS[language]).filter(({ text }) =>
      hasArabicScript(text),
    );
    expect(sentences.filter(({ text }) => /^[a-z]/i.test(text))).toEqual([]);
  },
);

test('Indonesian groups thousands with a full stop', () => {
  expect(createI18n('id').t('pilgrims.count', { count: 1207 })).toBe('1.207 jemaah');
});
