import AsyncStorage from '@react-native-async-storage/async-storage';

import { createUserStore } from '../../../src/shared/store/userStore';

function createCounterStore() {
  return createUserStore({
    name: 'counter',
    version: 1,
    initialState: { count: 0 },
    writeIntervalMs: 1_000,
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('writes once for a burst of changes', async () => {
  const [useStore, storage] = createCounterStore();
  await storage.open('user-1');
  const setItem = jest.spyOn(AsyncStorage, 'setItem');

  for (let count = 1; count <= 100; count++) {
    useStore.setState({ count });
  }
  await jest.runAllTimersAsync();

  expect(setItem.mock.calls).toEqual([
    ['platen.user-1.counter', '{"version":1,"state":{"count":100}}'],
  ]);
});

it.each([
  ['user-1', 7],
  ['user-2', 0],
])(
  'opens the state of %s with count=%i after user-1 stored 7',
  async (userId, expectedCount) => {
    const [useStore, storage] = createCounterStore();
    await storage.open('user-1');
    useStore.setState({ count: 7 });
    await storage.close();

    await storage.open(userId);

    expect(useStore.getState().count).toBe(expectedCount);
  },
);

it('does not overwrite an entry that it failed to read', async () => {
  const [useStore, storage] = createCounterStore();
  const entry = '{"version":1,"state":{"count":7}}';
  await AsyncStorage.setItem('platen.user-1.counter', entry);
  jest
    .spyOn(AsyncStorage, 'getItem')
    .mockRejectedValueOnce(new Error('I/O error'));
  await storage.open('user-1');

  useStore.setState({ count: 1 });
  await storage.close();

  expect(await AsyncStorage.getItem('platen.user-1.counter')).toBe(entry);
});
