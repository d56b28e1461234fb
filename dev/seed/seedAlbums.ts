import moment from 'moment';

import type { SceneName } from '../scenes/sceneCatalog';
import { addTestSnap, createTestAlbum } from '../testing/testAlbums';
import type { SeedContext } from './seedContext';
import type { SeedUserKey } from './seedUsers';

interface SeedAlbum {
  name: string;
  ageHours: number;
  owner: SeedUserKey;
  invitees: SeedUserKey[];
  snaps: [author: SeedUserKey, scene: SceneName][];
}

const SNAP_INTERVAL_HOURS = 9;

const SEED_ALBUMS: SeedAlbum[] = [
  {
    name: 'City nights',
    ageHours: 300,
    owner: 'maya',
    invitees: ['rosa', 'amara'],
    snaps: [
      ['amara', 'cafeTable'],
      ['rosa', 'ferrisWheel'],
      ['maya', 'cityDusk'],
      ['maya', 'neonStreet'],
    ],
  },
  {
    name: 'The long way',
    ageHours: 84,
    owner: 'rosa',
    invitees: ['amara', 'kenji', 'maya', 'theo'],
    snaps: [
      ['kenji', 'mistyForest'],
      ['theo', 'campfire'],
      ['rosa', 'desertDunes'],
      ['maya', 'hotAirBalloons'],
      ['kenji', 'lighthouse'],
      ['amara', 'beachSunset'],
      ['theo', 'harborHouses'],
      ['maya', 'poppyField'],
      ['rosa', 'mountainLake'],
    ],
  },
];

export async function seedAlbums({
  backend,
  users,
  photos,
}: SeedContext): Promise<void> {
  for (const { name, ageHours, owner, invitees, snaps } of SEED_ALBUMS) {
    backend.clock.setTime(moment().subtract(ageHours, 'hours').toDate());
    const album = await createTestAlbum(
      users[owner],
      invitees.map(key => users[key]),
      name,
    );
    for (const [author, scene] of snaps) {
      backend.clock.advanceTime({ hours: SNAP_INTERVAL_HOURS });
      await addTestSnap(users[author], album.id, {
        image: photos.get(scene),
        takenAt: moment(backend.clock.getCurrentTime()).format(),
      });
    }
  }
}
