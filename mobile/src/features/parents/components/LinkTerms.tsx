import ChartColumn from 'lucide-react-native/icons/chart-column';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';

import { SectionLabel } from '../../../components/SectionLabel';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ReadOnlyRow } from './ReadOnlyRow';

const TERMS = [
  { icon: ChartColumn, title: 'Sees the minutes spent each day' },
  { icon: Hourglass, title: 'Sets a daily limit and quiet hours' },
  { icon: ToggleLeft, title: 'Turns features on and off' },
  { icon: EyeOff, title: 'Never sees photos, messages or friends' },
];

/** The parent and the teen read the same terms before they link. */
export function LinkTerms() {
  return (
    <>
      <SectionLabel title="A linked parent" />
      <SurfaceCard hasRows>
        {TERMS.map(term => (
          <ReadOnlyRow key={term.title} {...term} />
        ))}
      </SurfaceCard>
    </>
  );
}
