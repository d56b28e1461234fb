import type {
  ContactStore,
  DeviceContact,
} from '../../mobile/src/device/contacts';
import { FakePermission } from './FakePermission';

export class FakeContactStore implements ContactStore {
  readonly permission = new FakePermission();
  contacts: DeviceContact[] = [];

  requestPermission = async () => this.permission.requestAccess();

  listContacts = async () => {
    this.permission.assertGranted('listContacts');
    return this.contacts;
  };
}
