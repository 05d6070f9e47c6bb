import { selectLanguage } from '../../src/domain/preferences';
import { formatDate } from '../../src/i18n/dates';

test.each(['ar', 'en', 'id', 'ur'])('%s shows Riyadh time in Latin digits', (language) => {
  expect(formatDate('2027-04-21T20:50:00Z', 'time', language)).toBe('23:50');
});

test('a date without a time keeps its day', () => {
  expect(formatDate('2027-04-21', 'fullDate', 'en')).toBe('21 Apr 2027');
});

test.each([
  [['in-ID'], 'id'],
  [['fr-FR', 'ur-PK'], 'ur'],
  [['fr-FR'], 'en'],
])('the device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});
