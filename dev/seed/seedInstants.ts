import moment from 'moment-timezone';

import type { SceneName } from '../scenes/sceneCatalog';
import { requireSuccess } from '../testing/testClient';
import { sendTestInstant, viewInstant } from '../testing/testInstants';
import type { SeedContext } from './seedContext';
import type { SeedUserKey } from './seedUsers';

const INSTANTS: [
  minutesAgo: number,
  sender: SeedUserKey,
  recipient: SeedUserKey,
  scene: SceneName,
  status: 'sent' | 'opened' | 'screenshotted',
][] = [
  [88, 'rosa', 'maya', 'cityDusk', 'screenshotted'],
  [75, 'rosa', 'theo', 'cafeTable', 'opened'],
  [52, 'rosa', 'maya', 'campfire', 'opened'],
  [9, 'rosa', 'maya', 'lighthouse', 'sent'],
  [2, 'maya', 'rosa', 'ferrisWheel', 'sent'],
];

export async function seedInstants({
  backend,
  users,
  photos,
}: SeedContext): Promise<void> {
  for (const [minutesAgo, senderKey, recipientKey, scene, status] of INSTANTS) {
    const recipient = users[recipientKey];
    backend.clock.setTime(moment().subtract(minutesAgo, 'minutes').toDate());
    const { id } = await sendTestInstant(
      users[senderKey],
      recipient,
      photos.get(scene),
    );
    if (status !== 'sent') {
      await viewInstant(recipient, id);
    }
    if (status === 'screenshotted') {
      await requireSuccess(recipient.post(`/instants/${id}/screenshot`));
    }
  }
}
