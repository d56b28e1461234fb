import { LAKE_CREW_CHAT_ID } from '../../seed/seedChats';
import type { SeedUserKey } from '../../seed/seedUsers';
import { captureLists } from '../captureLists';
import type { ScenarioContext } from '../scenario';

const DISPLAY_NAMES: [SeedUserKey, string][] = [
  ['rosa', 'Rosa María de los Ángeles Marín y Ortega'],
  ['maya', 'مريم عبد الرحمن بن خالد الهاشمي القرشي'],
  ['theo', 'Wolfeschlegelsteinhausenbergerdorffsenio'],
  ['kenji', 'אביגיל בת־שבע רוזנצווייג'],
  ['noor', 'نور حداد'],
  ['sam', 'Maximiliana-Wilhelmina Featherstonehaugh'],
];
const LONG_TITLE =
  'The long weekend when the van broke down twice near the lake';

export async function runScenario({
  openPhone,
  captureScreen,
  createClient,
}: ScenarioContext) {
  for (const [userKey, displayName] of DISPLAY_NAMES) {
    const client = await createClient(userKey);
    await client.patch('/profile', { displayName });
  }
  const client = await createClient('rosa');
  await client.patch(`/chats/${LAKE_CREW_CHAT_ID}`, { name: LONG_TITLE });

  const phone = await openPhone('rosa');
  await phone.pressTab('Albums');
  await phone.pressButton(/^The long way/);
  await phone.pressButton('Album options');
  await phone.pressButton('Rename album');
  await phone.fillField('Album name', LONG_TITLE);
  await phone.pressButton('Save');
  await captureScreen(phone, 'album');
  await phone.pressButton('Back');
  await captureLists(phone, captureScreen);

  await phone.pressTab('Chats');
  await phone.pressButton(new RegExp(`^${LONG_TITLE}`));
  await captureScreen(phone, 'groupThread');
  await phone.pressButton('Group details');
  await captureScreen(phone, 'groupDetails');
  await phone.pressButton(/^Options for Wolfe/);
  await captureScreen(phone, 'menu');
  await phone.pressButton('Close');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.pressButton(/^Wolfe/);
  await captureScreen(phone, 'directThread');
  await phone.pressButton('Back');

  await phone.pressTab('Journal');
  await phone.pressButton(/Nobody wanted/);
  await phone.app.getByText('Same time next month?').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'post');

  await captureScreen(await openPhone('elena'), 'parentHome');
}
