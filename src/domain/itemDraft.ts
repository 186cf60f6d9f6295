import type { TagSuggestion } from '../api/generated';
import type { ItemFields, ItemPhoto } from './itemFields';
import {
  getSuggestedFormValues,
  itemFormSchema,
  type ItemFormValues,
  MAX_NAME_LENGTH,
} from './itemForm';
import { CATEGORY_LABELS, COLOR_LABELS } from './options';

export type TaggingResult =
  { status: 'suggested'; suggestion: TagSuggestion } | { status: 'noItem' } | { status: 'failed' };

type DraftStage = 'queued' | 'uploading' | 'tagging' | 'complete' | 'failed';

/** A photo on its way into the closet. */
export type ItemDraft = {
  /** Becomes the item's ID, so that saving twice creates one item. */
  id: string;
  /** The picker's URI, until the compressed copy is stored. */
  sourceUri: string | null;
  stage: DraftStage;
  /** In the user's words. Set only when `stage` is 'failed'. */
  errorMessage: string | null;
  /** Null until uploaded. Its `use_cutout` is true only if the server trusts the cutout. */
  photo: ItemPhoto | null;
  tagging: TaggingResult | null;
  /** Kept apart from `tagging`, so that a late suggestion cannot overwrite them. */
  edits: Partial<ItemFormValues>;
  /** The user's choice between cutout and original, if they made one. */
  prefersCutout: boolean | null;
};

export function createDraft(id: string, sourceUri: string): ItemDraft {
  return {
    id,
    sourceUri,
    stage: 'queued',
    errorMessage: null,
    photo: null,
    tagging: null,
    edits: {},
    prefersCutout: null,
  };
}

export function getSuggestion({ tagging }: ItemDraft): TagSuggestion | null {
  return tagging?.status === 'suggested' ? tagging.suggestion : null;
}

/** Keeps a generated name such as "Black hoodie" true when its colour or category is corrected. */
function getDefaultName(suggested: ItemFormValues, { category, colors }: ItemFormValues): string {
  const [color] = colors;
  if (!category || !color) return suggested.name;
  if (category !== suggested.category) {
    return `${COLOR_LABELS[color]} ${CATEGORY_LABELS[category].singular.toLowerCase()}`;
  }
  const [suggestedColor] = suggested.colors;
  return suggestedColor && !colors.includes(suggestedColor)
    ? suggested.name
        .replace(new RegExp(`^${COLOR_LABELS[suggestedColor]}\\b`), COLOR_LABELS[color])
        .slice(0, MAX_NAME_LENGTH)
    : suggested.name;
}

export function getDraftValues(draft: ItemDraft): ItemFormValues {
  const suggested = getSuggestedFormValues(getSuggestion(draft));
  const values = { ...suggested, ...draft.edits };
  return { ...values, name: draft.edits.name ?? getDefaultName(suggested, values) };
}

export function getDraftPhoto({ photo, prefersCutout }: ItemDraft): ItemPhoto | null {
  return (
    photo && {
      ...photo,
      use_cutout: photo.cutout_path !== null && (prefersCutout ?? photo.use_cutout),
    }
  );
}

/** Returns null while the photo is not uploaded, or a required field is missing or invalid. */
export function toItemFields(draft: ItemDraft): ItemFields | null {
  const photo = getDraftPhoto(draft);
  const { data: fields } = itemFormSchema.safeParse(getDraftValues(draft));
  if (!photo || !fields) return null;
  return {
    ...fields,
    ...photo,
    ai_tagged: getSuggestion(draft) !== null,
    status: 'active',
    is_unavailable: false,
    is_prioritized: false,
  };
}

export function isDraftPending({ stage }: ItemDraft): boolean {
  return stage !== 'complete' && stage !== 'failed';
}

// Drafts are immutable, and the review asks this of every draft whenever one of them changes.
const readinessCache = new WeakMap<ItemDraft, boolean>();

export function isDraftReady(draft: ItemDraft): boolean {
  const isReady =
    readinessCache.get(draft) ?? (draft.stage === 'complete' && toItemFields(draft) !== null);
  readinessCache.set(draft, isReady);
  return isReady;
}

export function canRetryDraft({ stage, tagging }: ItemDraft): boolean {
  return stage === 'failed' || (stage === 'complete' && tagging?.status === 'failed');
}

/** Stays true after the user fills in what the suggestion lacked, so the draft does not move. */
export function isDraftUncertain(draft: ItemDraft): boolean {
  if (isDraftPending(draft)) return false;
  const suggestion = getSuggestion(draft);
  return !suggestion?.category || suggestion.colors.length === 0 || !isDraftReady(draft);
}

/** Puts uncertain drafts first, and otherwise keeps their order. */
export function sortDraftsForReview(drafts: readonly ItemDraft[]): ItemDraft[] {
  return [
    ...drafts.filter(isDraftUncertain),
    ...drafts.filter((draft) => !isDraftUncertain(draft)),
  ];
}
