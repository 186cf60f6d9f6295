import { useMemo, useState } from 'react';

import type { Outfit } from '../../api/generated';
import { countOccasions, type ValueCount } from '../../domain/closetCounts';
import { useOutfits } from '../../stores/closetHooks';

export type OutfitFilter = {
  outfitCount: number;
  occasions: ValueCount[];
  /** Null selects every outfit. */
  occasion: string | null;
  setOccasion: (occasion: string | null) => void;
  visibleOutfits: Outfit[];
};

/** Filters the saved outfits by occasion. */
export function useOutfitFilter(): OutfitFilter {
  const outfits = useOutfits();
  const occasions = useMemo(() => countOccasions(outfits), [outfits]);
  const [occasion, setOccasion] = useState<string | null>(null);
  // The chip disappears with the last outfit of its occasion.
  if (occasion !== null && !occasions.some(({ value }) => value === occasion)) {
    setOccasion(null);
  }
  const visibleOutfits = useMemo(
    () => outfits.filter((outfit) => occasion === null || outfit.occasion === occasion),
    [outfits, occasion],
  );
  return { outfitCount: outfits.length, occasions, occasion, setOccasion, visibleOutfits };
}
