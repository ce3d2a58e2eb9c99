import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const loading: Promise<void>[] = [];

/** A zustand store of settings flags that is kept in async storage. */
export function persistedStore<State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const store = create(
    persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
  );
  loading.push(Promise.resolve(store.persist.rehydrate()));
  return store;
}

export async function persistedStoresLoaded(): Promise<void> {
  await Promise.all(loading);
}
