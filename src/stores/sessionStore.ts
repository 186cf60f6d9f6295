import { create } from 'zustand';

import type { Profile } from '../api/generated';

export type Session = { token: string; profile: Profile };

type SessionState = {
  session: Session | null;
  /** The account whose session the server rejected. Its unsent edits are still on the device. */
  expiredEmail: string | null;
};

export const useSessionStore = create<SessionState>(() => ({ session: null, expiredEmail: null }));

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

export function startSession({ token, profile }: Session): void {
  useSessionStore.setState({ session: { token, profile }, expiredEmail: null });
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

export function expireSession(): void {
  useSessionStore.setState(({ session }) => ({
    session: null,
    expiredEmail: session?.profile.email ?? null,
  }));
}

export function endSession(): void {
  useSessionStore.setState({ session: null, expiredEmail: null });
}
