import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';

import { contactStore } from './contactStore';

jest.mock('react-native-contacts', () => ({ requestPermission: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['authorized', true],
  ['limited', true],
  ['denied', false],
])('maps the iOS status %s to %s', async (status, expected) => {
  Contacts.requestPermission.mockResolvedValue(status);

  expect(await contactStore.requestPermission()).toBe(expected);
});

test.each([
  ['granted', true],
  ['never_ask_again', false],
])('maps the Android status %s to %s', async (status, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(status);

  expect(await contactStore.requestPermission()).toBe(expected);
});
