import { filterUsers } from './filterUsers';

const ZOE = { id: '1', username: 'zb_97', displayName: 'Zoë Bélanger' };
const KENJI = { id: '2', username: 'kenji', displayName: 'Kenji Mori' };

test.each(['zoe', ' BÉL ', '@ZB'])('matches one user for %j', searchText => {
  expect(filterUsers([ZOE, KENJI], searchText)).toEqual([ZOE]);
});
