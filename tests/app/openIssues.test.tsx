import { screen } from 'expo-router/testing-library';
import { buildPage, buildStaff, TEST_NOW } from '../support/builders';
import { buildSessionResponses } from '../support/mockHttpTransport';
import { pressButton, renderScreen } from '../support/renderScreen';

const ISSUE = {
  id: 'issue-1',
  pilgrimId: 'pilgrim-1',
  pilgrimName: 'Siti Rahmawati',
  category: 'medical',
  note: 'Needs insulin',
  reportedAt: TEST_NOW,
  reportedByName: 'Omar Saleh',
};

beforeEach(() => {
  const staff = buildStaff();
  const delta = buildSessionResponses(staff, [], [])['GET /sync/delta']();
  const responses = {
    'GET /sync/delta': { ...delta, serverTime: TEST_NOW, day: { ...delta.day, openIssueCount: 1 } },
    'GET /issues': buildPage([ISSUE]),
  };
  return renderScreen('/issues', { staff, responses, isOffline: true });
});

test('open issues are readable after an offline launch', async () => {
  expect(await screen.findByText('Needs insulin')).toBeOnTheScreen();
});

test('resolving offline says "Connection needed"', async () => {
  await pressButton('Resolve');
  await pressButton('Mark resolved');
  expect(await screen.findByText(/^Connection needed/)).toBeOnTheScreen();
});
