import { createStore } from 'zustand/vanilla';
import type { NetworkState } from '../services/device-services';

/** Written by `startBackgroundTasks`. */
export interface DeviceState extends NetworkState {
  /** The current time, updated every minute and on foreground. */
  nowMs: number;
}

export function createDeviceStore() {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    isWifi: false,
    nowMs: Date.now(),
  }));
}
