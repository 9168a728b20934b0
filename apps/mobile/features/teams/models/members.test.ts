import {
  getMembershipChanges,
  isLastOwner,
  listTeamAssignments,
} from './members';

const clerk = {
  role: 'clerk' as const,
  stationIds: ['north', 'south'],
  teamId: 'night',
};
const owner = { id: 'first', role: 'owner' as const };

it('returns only the edited membership fields', () => {
  expect(getMembershipChanges(clerk, { ...clerk, teamId: null })).toEqual({
    teamId: null,
  });
});

it('ignores the order of stationIds', () => {
  expect(
    getMembershipChanges(clerk, { ...clerk, stationIds: ['south', 'north'] }),
  ).toEqual({});
});

it.each([
  ['manager', true],
  ['owner', false],
] as const)('with another %s, isLastOwner returns %s', (role, expected) => {
  expect(isLastOwner(owner, [owner, { id: 'second', role }])).toBe(expected);
});

it('assigns added members and unassigns removed ones', () => {
  expect(
    listTeamAssignments('night', ['kept', 'removed'], ['kept', 'added']),
  ).toEqual([
    { id: 'added', teamId: 'night' },
    { id: 'removed', teamId: null },
  ]);
});
