import { FakeKeyValueStore } from '../../../../../dev/fakes/FakeKeyValueStore';
import { createSecureStore } from './secureStore';

jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: async (username, password) => {
      credentials = { username, password };
    },
    resetGenericPassword: async () => {
      credentials = false;
    },
  };
});

test('reads the secret after a restart', async () => {
  const markerStore = new FakeKeyValueStore();
  await createSecureStore(markerStore).writeSecret('token');

  expect(await createSecureStore(markerStore).readSecret()).toBe('token');
});

test('discards the secret of an earlier installation', async () => {
  await createSecureStore(new FakeKeyValueStore()).writeSecret('token');

  expect(
    await createSecureStore(new FakeKeyValueStore()).readSecret(),
  ).toBeNull();
});

test('returns null after the secret is deleted', async () => {
  const store = createSecureStore(new FakeKeyValueStore());
  await store.writeSecret('token');

  await store.deleteSecret();

  expect(await store.readSecret()).toBeNull();
});
