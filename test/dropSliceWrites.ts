import type { TestStore } from './createTestStore';

/** Discards the writes of one slice until the next launch, as if the app were killed before them. */
export async function dropSliceWrites(app: TestStore, sliceName: string) {
  await app.runtime.runTask(() => {});
  const { storage } = app.services;
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    if (key !== `persist:${sliceName}`) await setItem(key, value);
  };
}
