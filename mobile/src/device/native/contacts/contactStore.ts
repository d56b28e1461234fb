import { Platform } from 'react-native';
import Contacts from 'react-native-contacts';

import type { ContactStore } from '../../contacts';
import { requestAndroidPermission } from '../requestAndroidPermission';
import { mapContacts } from './contactMapping';

export const contactStore: ContactStore = {
  async requestPermission() {
    // Contacts.requestPermission never settles on Android.
    if (Platform.OS === 'android') {
      return requestAndroidPermission('android.permission.READ_CONTACTS');
    }
    const status = await Contacts.requestPermission();
    return status === 'authorized' || status === 'limited';
  },

  listContacts: async () => mapContacts(await Contacts.getAllWithoutPhotos()),
};
