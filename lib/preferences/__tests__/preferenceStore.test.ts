import { createFakeKeyValueStore } from '@/test/fakes/system';

import { openPreferenceStore } from '../preferenceStore';

test('an unreadable value falls back to its default', async () => {
  const keyValueStore = createFakeKeyValueStore();
  keyValueStore.values.set('appearance', '{');
  expect((await openPreferenceStore(keyValueStore)).getState().appearance).toBe('system');
});

test('a failed save leaves the state unchanged', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const store = await openPreferenceStore(keyValueStore);
  keyValueStore.failsWrites = true;
  await expect(store.save('appearance', 'dark')).rejects.toThrow();
  expect(store.getState().appearance).toBe('system');
});
