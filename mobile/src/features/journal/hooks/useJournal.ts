import { useInfiniteQuery } from '@tanstack/react-query';

import { flattenPages } from '../../../api/pages';
import { createJournalQuery } from '../../../api/posts';
import { useAccount } from '../../../context/AccountContext';

/** The user's own posts, latest capture first. */
export function useJournal() {
  return useInfiniteQuery({
    ...createJournalQuery(useAccount().http),
    select: flattenPages,
  });
}
