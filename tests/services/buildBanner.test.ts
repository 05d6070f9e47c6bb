import { LANGUAGES } from '../../server/src/rules/enums';
import { notifications as englishTexts } from '../../src/i18n/locales/en';
import { buildBanner } from '../../src/services/push/buildBanner';
import { buildNotification } from '../support/teamBuilders';

const PERSONAL_TEXT = 'Nur Hayati AB1234567';

test('a flight banner has the delay and the new Riyadh time', () => {
  expect(buildBanner(buildNotification(), 'en')).toMatchObject({
    title: 'XY207 is 40 minutes late',
    body: 'New arrival: 21 Apr, 13:15',
  });
});

test.each(LANGUAGES)("no banner in %s holds a pilgrim's name or typed text", (language) => {
  const banners = [...Object.keys(englishTexts.message), 'addedByNewerServer', null].map(
    (messageKey) =>
      buildBanner(
        buildNotification({
          messageKey,
          category: messageKey?.startsWith('flight') ? 'flight' : 'team',
          title: PERSONAL_TEXT,
          body: PERSONAL_TEXT,
          messageParams: {
            pilgrimName: PERSONAL_TEXT,
            taskTitle: PERSONAL_TEXT,
            meetingTitle: PERSONAL_TEXT,
          },
        }),
        language,
      ),
  );
  expect(JSON.stringify(banners)).not.toContain(PERSONAL_TEXT);
});
