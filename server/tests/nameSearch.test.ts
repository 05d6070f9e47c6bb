import { expect } from 'vitest';
import { buildSearchText, createSearchMatcher } from '../src/rules/nameMatching.ts';
import { createTestPilgrim } from './support/factories.ts';
import { test } from './support/fixtures.ts';

const OTHER_FIELDS = {
  groupName: 'Solo 24/3',
  passportNo: 'EE1234567',
  nationalId: '1098765432',
  cardCode: 'C-0071',
};

const matchesOnPhone = (fullName, search) =>
  createSearchMatcher(search)(buildSearchText({ ...OTHER_FIELDS, fullName }));

test.for([
  ['Mohammed', 'Muhammad', 'Mohamad', 'Mohd'],
  ['Abdul Rahman', 'Abdurrahman', 'Abdelrahman', 'Abd al-Rahman', 'Abdur Rehman'],
  ['Abdullah', 'Abd Allah', 'Abdallah'],
  ['Nuruddin', 'Nur Uddin', 'Noureddine', 'Noor al-Din'],
  ['Alharbi', 'Al Harbi', 'El-Harby'],
  ['Yusuf', 'Yousef', 'Youssef'],
  ['Aisha', 'Aisyah', 'Ayesha', 'Ayşe'],
  ['Sa‘id', 'Saeed', 'Said'],
  ['İbrahim Yılmaz', 'Yilmaz Ibrahim'],
  ['عبد الرحمن', 'عبدالرحمن', 'عَبْدُ الرَّحْمٰن'],
  ['نور الدين', 'نورالدین'],
  ['أبو بكر', 'ابوبکر'],
  ['فاطمة', 'فاطمه', 'فاطمہ', 'فاطـــمة'],
  ['مصطفى إبراهيم', 'ابراہیم مصطفی'],
])('every spelling of %s finds the others', (spellings) => {
  for (const search of spellings)
    expect(spellings.filter((fullName) => matchesOnPhone(fullName, search))).toEqual(spellings);
});

test.for(['Mohammed', 'Nuruddin', 'Abdurrahman', 'Youssef', 'عبدالرحمن'])(
  '%s is found at every length while it is typed',
  (fullName) => {
    const prefixes = [...fullName].map((_letter, index) => fullName.slice(0, index + 1));
    expect(prefixes.filter((prefix) => !matchesOnPhone(fullName, prefix))).toEqual([]);
  },
);

test.for([
  ['rahman mohammed', true],
  ['solo 24', true],
  ['4567', true],
  ['٥٤٣٢', true],
  ['ee1234567', true],
  ['c-0071', true],
  ["muh' & !(:*", true],
  ['al', true],
  ['Mahmoud', false],
  ['muhammad 9999', false],
])('the server and the phone agree that %j matches: %s', async ([search, isMatch], { admin }) => {
  const pilgrim = await createTestPilgrim(admin, {
    ...OTHER_FIELDS,
    fullName: 'Muhammad Abdurrahman',
  });
  expect(matchesOnPhone(pilgrim.fullName, search)).toBe(isMatch);
  expect((await admin.get(`/pilgrims?search=${encodeURIComponent(search)}`)).body.items).toEqual(
    isMatch ? [pilgrim] : [],
  );
});
