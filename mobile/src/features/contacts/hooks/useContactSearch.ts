import { CONTACT_HASH_BATCH_SIZE } from '@sameroll/contracts/contacts';
import { getPhoneRegion } from '@sameroll/contracts/phone';
import type { UserSummary } from '@sameroll/contracts/users';
import { useMutation } from '@tanstack/react-query';

import { matchContacts } from '../../../api/friends';
import type { HttpClient } from '../../../api/httpClient';
import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { useProfile } from '../../profile/hooks/useProfile';
import { hashContacts } from '../lib/hashContacts';

interface ContactSuggestion {
  user: UserSummary;
  contactName: string | undefined;
}

async function findSuggestions(
  http: HttpClient,
  namesByHash: Map<string, string>,
): Promise<ContactSuggestion[]> {
  const hashes = [...namesByHash.keys()];
  const suggestions: ContactSuggestion[] = [];
  for (let index = 0; index < hashes.length; index += CONTACT_HASH_BATCH_SIZE) {
    const matches = await matchContacts(
      http,
      hashes.slice(index, index + CONTACT_HASH_BATCH_SIZE),
    );
    suggestions.push(
      ...matches.map(({ user, phoneHash }) => ({
        user,
        contactName: namesByHash.get(phoneHash),
      })),
    );
  }
  return suggestions;
}

/** A mutation rather than a query, so that the address book is read only when the user asks. */
export function useContactSearch() {
  const { http } = useAccount();
  const { contactStore, systemSettings } = useDevice();
  const { phone } = useProfile();

  return useMutation({
    meta: { suppressesErrorToast: true },
    async mutationFn(): Promise<ContactSuggestion[] | 'denied'> {
      if (!(await contactStore.requestPermission())) {
        return 'denied';
      }
      const region =
        (phone && getPhoneRegion(phone)) ?? systemSettings.getRegion();
      return findSuggestions(
        http,
        hashContacts(await contactStore.listContacts(), region),
      );
    },
  });
}
