import { create } from 'zustand';

import type { Profile } from '../api/generated';
import { dismissToast } from './toastStore';

export type Session = { token: string; profile: Profile };

type SessionState = {
  session: Session | null;
  /** The account whose session the server rejected. Its unsent edits are still on the device. */
  expiredEmail: string | null;
  /** True from a "Forgot password" sign-in until the user chooses a password or skips it. */
  isResettingPassword: boolean;
};

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  expiredEmail: null,
  isResettingPassword: false,
}));

/** Returns the signed-in user's profile, which is also available offline. */
export function useProfile(): Profile {
  const profile = useSessionStore((state) => state.session?.profile);
  if (!profile) {
    throw new Error('useProfile was called without a session');
  }
  return profile;
}

export function getSessionToken(): string | null {
  return useSessionStore.getState().session?.token ?? null;
}

export function startSession(session: Session, { isResettingPassword = false } = {}): void {
  useSessionStore.setState({ session, expiredEmail: null, isResettingPassword });
}

export function finishPasswordReset(): void {
  useSessionStore.setState({ isResettingPassword: false });
}

export function renewSessionToken(token: string): void {
  useSessionStore.setState(({ session }) => ({ session: session && { ...session, token } }));
}

/** Ignores a late response that belongs to a user who has since signed out. */
export function setProfile(profile: Profile): void {
  useSessionStore.setState(({ session }) => ({
    session: session?.profile.id === profile.id ? { ...session, profile } : session,
  }));
}

function clearSession(expiredEmail: string | null): void {
  // A toast can name the user's records, and its action would run in the next user's session.
  dismissToast();
  useSessionStore.setState({ session: null, expiredEmail });
}

export function expireSession(): void {
  clearSession(useSessionStore.getState().session?.profile.email ?? null);
}

export function endSession(): void {
  clearSession(null);
}
