import { getChoiceName } from './guessText';

test('names players who share a first name by username', () => {
  const players = [
    { id: '1', username: 'sam_a', displayName: 'Sam Adler' },
    { id: '2', username: 'sam_b', displayName: 'Sam Brook' },
    { id: '3', username: 'theo', displayName: 'Theo Baptiste' },
    { id: '4', username: 'theo_v', displayName: 'Theo Vance' },
  ];

  const names = players.map(player => getChoiceName(player, players, '4'));

  expect(names).toEqual(['@sam_a', '@sam_b', 'Theo', 'You']);
});
