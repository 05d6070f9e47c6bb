import { screen } from 'expo-router/testing-library';
import { buildPage, buildPilgrim, TEST_FLIGHT } from '../support/builders';
import { renderScreen } from '../support/renderScreen';

const ACTION_LABELS = [
  'House group',
  'House the rest',
  'Move group',
  'Check out',
  'Continue to next city',
];

async function renderGroup(statuses) {
  const members = statuses.map((status) => buildPilgrim({ status, groupName: 'Solo' }));
  await renderScreen(`/housing/group?groupName=Solo&flightId=${TEST_FLIGHT.id}`, {
    responses: { 'GET /groups/members': buildPage(members), 'GET /stays': buildPage([]) },
  });
  await screen.findByText(/%/);
}

test.each([
  [['expected'], []],
  [['received', 'expected'], ['House group']],
  [
    ['received', 'housed'],
    ['House the rest', 'Move group', 'Check out'],
  ],
  [['checkedOut'], ['Continue to next city']],
])('members who are %j get the actions %j', async (statuses, expectedLabels) => {
  await renderGroup(statuses);
  expect(ACTION_LABELS.filter((name) => screen.queryByRole('button', { name }))).toEqual(
    expectedLabels,
  );
});

test('a group over the batch limit is told the limit', async () => {
  await renderGroup(Array(501).fill('received'));
  expect(screen.getByText('One action covers at most 500 pilgrims')).toBeOnTheScreen();
});

test("a checked-out group's summary counts its check-outs", async () => {
  await renderGroup(['checkedOut']);
  expect(screen.queryByText('Pilgrims with a bed')).toBeNull();
  expect(screen.getByText(/100%/)).toBeOnTheScreen();
});
