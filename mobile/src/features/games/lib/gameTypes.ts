import Hash from 'lucide-react-native/icons/hash';
import ScanSearch from 'lucide-react-native/icons/scan-search';

export const GAME_TYPES = {
  tictactoe: {
    title: 'Tic-tac-toe',
    subtitle: 'Two play, the rest watch',
    icon: Hash,
  },
  guess: {
    title: 'Guess the snap',
    subtitle: 'Everyone guesses who took it',
    icon: ScanSearch,
  },
};
