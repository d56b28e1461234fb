import type { Visibility } from '@sameroll/contracts/visibility';
import moment from 'moment';

import type { SceneName } from '../scenes/sceneCatalog';
import { createTestPost } from '../testing/testPosts';
import type { SeedContext } from './seedContext';
import type { SeedUserKey } from './seedUsers';

type SeedPost = [
  author: SeedUserKey,
  ageHours: number,
  scene: SceneName,
  caption: string,
  visibility?: Visibility,
];

const SEED_POSTS: SeedPost[] = [
  ['rosa', 620, 'desertDunes', 'Sand in everything for a week'],
  ['rosa', 530, 'ferrisWheel', 'Stuck at the top. No complaints.'],
  ['theo', 480, 'auroraCabin', 'It finally showed up'],
  ['rosa', 430, 'mistyForest', ''],
  ['rosa', 360, 'cityDusk', 'The roof was unlocked', 'best'],
  ['amara', 330, 'swimmingPool', 'First one in'],
  ['rosa', 290, 'lighthouse', 'End of the road, literally'],
  ['rosa', 220, 'swimmingPool', 'Out of office'],
  ['kenji', 190, 'mistyForest', 'Could not see the trail. Went anyway.'],
  ['rosa', 146, 'poppyField', 'Pulled over for this'],
  ['rosa', 121, 'neonStreet', 'Noodles at midnight', 'private'],
  ['sam', 100, 'ferrisWheel', 'went on it four times'],
  ['rosa', 73, 'beachSunset', 'Stayed for the last of it'],
  ['rosa', 72.5, 'campfire', 'And then some'],
  ['maya', 60, 'neonStreet', 'Last night, walking home', 'best'],
  ['amara', 41, 'cafeTable', 'Saved you the good chair'],
  ['rosa', 26, 'cafeTable', 'Slow start'],
  ['theo', 22, 'harborHouses', 'Took a wrong turn. Best one all week.'],
  ['kenji', 7, 'lighthouse', 'Windier than it looks'],
  ['rosa', 2, 'mountainLake', 'Nobody wanted to drive home.'],
  ['maya', 0.2, 'hotAirBalloons', 'Up at five, and worth it.'],
];

export async function seedPosts({
  backend,
  users,
  photos,
  posts,
}: SeedContext): Promise<void> {
  for (const [
    author,
    ageHours,
    scene,
    caption,
    visibility = 'all',
  ] of SEED_POSTS) {
    const takenAt = moment().subtract(ageHours, 'hours').format();
    backend.clock.setTime(takenAt);
    posts.push(
      await createTestPost(users[author], {
        image: photos.get(scene),
        takenAt,
        caption,
        visibility,
      }),
    );
  }
}
