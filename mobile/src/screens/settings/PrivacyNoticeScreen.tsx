import BookUser from 'lucide-react-native/icons/book-user';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';

import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { TitleBar } from '../../components/TitleBar';
import {
  NoticeCard,
  type NoticeParagraph,
} from '../../features/settings/components/NoticeCard';

const PARAGRAPHS: NoticeParagraph[] = [
  {
    icon: Eye,
    title: 'Who sees what',
    text: 'A post goes only to the friends you choose, and everyone who sees it also sees its boosts and comments. Everyone in an album or group sees what you add there. Other members can look up your name and username.',
  },
  {
    icon: Server,
    title: 'What we keep',
    text: "Your e-mail or number, name, birth year, time zone and friends, and what you post or send. We remove location and camera details from photos. There are no ads or trackers. Nothing is end-to-end encrypted, so the people who run Sameroll's server are able to read it.",
  },
  {
    icon: Timer,
    title: 'Instants',
    text: "We delete an Instant when it's opened, or after 7 days. We tell you about a screenshot when the phone reports one, but we can't catch them all.",
  },
  {
    icon: BookUser,
    title: 'Contacts',
    text: "If you search your contacts, your phone sends a fingerprint of each number and no names. We compare them with members' numbers and don't keep them.",
  },
  {
    icon: Footprints,
    title: 'Workouts',
    text: 'Workouts stay on your phone until you share one. A shared route leaves out the area around its start and its end.',
  },
  {
    icon: ShieldCheck,
    title: 'Parents',
    text: 'A linked parent sees how many minutes you use Sameroll and can set limits. The link shows them no photos, messages or friends.',
  },
  {
    icon: Flag,
    title: 'Reports',
    text: 'A moderator sees what was reported, and by whom. We keep a copy of reported text until its author deletes their account.',
  },
  {
    icon: Download,
    title: 'Leaving',
    text: 'You can download your data or delete your account in Settings. A deleted account disappears at once, and its data is erased within 30 days.',
  },
];

export function PrivacyNoticeScreen() {
  return (
    <ScreenFrame
      header={<TitleBar dismissButton="back" title="Privacy notice" />}
    >
      <ScrollBody>
        <NoticeCard paragraphs={PARAGRAPHS} />
      </ScrollBody>
    </ScreenFrame>
  );
}
