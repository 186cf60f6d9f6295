import type { Item, TemperatureUnit } from '../../api/generated';
import type { Conditions } from '../conditions';
import type { LocalDate } from '../dates';

export type RecommendationOptions = {
  /** The whole closet. Archived and unavailable items are ignored. */
  items: readonly Item[];
  conditions: Conditions;
  /** The day to dress for. */
  date: LocalDate;
  /** Varies the random tie-breaks. It is combined with `date`, so it may be constant. */
  seed?: string | number;
  /** The unit of temperatures in text. Defaults to Celsius. */
  unit?: TemperatureUnit;
  /** A style tag to prefer. */
  occasion?: string | null;
  /** Items that every outfit contains. Of two that compete for a slot, the later one wins. */
  requiredItemIds?: readonly string[];
  /** Item IDs of outfits already shown, oldest first. They repeat only if nothing else is left. */
  excludedOutfits?: readonly (readonly string[])[];
};

export type Recommendation = {
  itemIds: string[];
  /** One line for the user, such as "Warm enough for 2°, waterproof shoes". */
  reason: string;
  /** Tells the user how the outfit falls short of the weather, if it does. */
  note: string | null;
  /** A layer to take along. It is not in `itemIds`. */
  optionalOuterwearId: string | null;
  optionalOuterwearReason: string | null;
};
