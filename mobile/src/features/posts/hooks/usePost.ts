import { useQuery } from '@tanstack/react-query';

import { createPostQuery } from '../../../api/postCache';
import { useAccount } from '../../../context/AccountContext';

export function usePost(postId: string) {
  return useQuery(createPostQuery(useAccount(), postId));
}
