import { createStore, type StoreApi, useStore } from 'zustand';
import type { LaunchVerdict } from '../api/types';
import { useRuntime } from '../runtime/RuntimeContext';

type LaunchState = Pick<LaunchVerdict, 'result'> & Partial<LaunchVerdict>;

export type LaunchStore = StoreApi<LaunchState>;

export function createLaunchStore(): LaunchStore {
  return createStore<LaunchState>(() => ({ result: 'passed' }));
}

export function useLaunchState(): LaunchState {
  return useStore(useRuntime().launchStore);
}
