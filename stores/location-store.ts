import type { Position } from '@sumbi/models/geo';
import { createStore } from 'zustand/vanilla';
import type {
  LocationService,
  PositionAccuracy,
  PositionResult,
} from '../services/device-services';
import type { LocalStorage } from '../services/local-storage';

const HAS_REQUESTED_KEY = 'hasRequestedLocation';

export interface LocationState {
  /** Held in memory only, and never sent to the server. */
  position: Position | undefined;
  isLocating: boolean;
  /** For an explicit action of the user. Prompts for the permission if the system allows it. */
  requestPosition(accuracy?: PositionAccuracy): Promise<PositionResult>;
  /** For a screen that benefits from the position. Prompts at most once per installation. */
  requestPositionOnce(): Promise<void>;
  /** Updates the position if the permission is granted, and clears it otherwise. Never prompts. */
  refreshPosition(): Promise<void>;
}

export function createLocationStore({
  storage,
  locationService,
}: {
  storage: LocalStorage;
  locationService: LocationService;
}) {
  return createStore<LocationState>((set, get) => ({
    position: undefined,
    isLocating: false,

    async requestPosition(accuracy) {
      storage.writeValue(HAS_REQUESTED_KEY, true);
      set({ isLocating: true });
      const result = await locationService.requestPosition(accuracy);
      set({
        isLocating: false,
        position: result.status === 'found' ? result.position : get().position,
      });
      return result;
    },

    async requestPositionOnce() {
      if (!storage.readValue(HAS_REQUESTED_KEY)) {
        await get().requestPosition();
      }
    },

    async refreshPosition() {
      if (await locationService.hasPermission()) {
        await get().requestPosition();
      } else if (!get().isLocating) {
        set({ position: undefined });
      }
    },
  }));
}
