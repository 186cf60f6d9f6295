import AsyncStorage from '@react-native-async-storage/async-storage';
import { omit } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LocalDate } from '../domain/dates';
import { createSuggestionState, type SuggestionState } from '../domain/suggestions';
import { useProfile } from './sessionStore';

type StoreState = { statesByUserId: Record<string, SuggestionState> };

const useSuggestionStore = create<StoreState>()(
  persist(() => ({ statesByUserId: {} }), {
    name: 'suggestions',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Returns the user's choices on `date`, which survive a restart, and their setter. */
export function useSuggestionState(
  date: LocalDate,
): [SuggestionState, (state: SuggestionState) => void] {
  const userId = useProfile().id;
  const storedState = useSuggestionStore((store) => store.statesByUserId[userId]);
  const state = useMemo(
    () => (storedState?.date === date ? storedState : createSuggestionState(date)),
    [storedState, date],
  );
  const setState = useCallback(
    (nextState: SuggestionState) => {
      useSuggestionStore.setState(({ statesByUserId }) => ({
        statesByUserId: { ...statesByUserId, [userId]: nextState },
      }));
    },
    [userId],
  );
  return [state, setState];
}

export function clearSuggestions(userId: string): void {
  useSuggestionStore.setState(({ statesByUserId }) => ({
    statesByUserId: omit(statesByUserId, [userId]),
  }));
}
