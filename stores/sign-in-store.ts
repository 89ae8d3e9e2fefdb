import { createStore } from 'zustand/vanilla';

export interface SignInState {
  /** The action that opened Sign-in. It runs once the user has signed in. */
  pendingAction: (() => void) | undefined;
}

export function createSignInStore() {
  return createStore<SignInState>(() => ({ pendingAction: undefined }));
}
