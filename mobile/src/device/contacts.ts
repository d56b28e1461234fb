export interface DeviceContact {
  name: string;
  /** As typed in the address book, not normalized. */
  phoneNumbers: string[];
}

export interface ContactStore {
  /** Resolves true for full or limited access. */
  requestPermission(): Promise<boolean>;
  listContacts(): Promise<DeviceContact[]>;
}
