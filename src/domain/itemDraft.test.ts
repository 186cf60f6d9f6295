import { BLUE_SHIRT_TAGS } from '../testing/importHarness';
import { createDraft, isDraftReady, sortDraftsForReview, toItemFields } from './itemDraft';

const UNCERTAIN_TAGGING = {
  status: 'suggested',
  suggestion: { ...BLUE_SHIRT_TAGS, category: null },
};

function buildDraft(overrides = {}) {
  return {
    ...createDraft('draft', 'file:///picked.jpg'),
    stage: 'complete',
    photo: { photo_path: 'photo.jpg', cutout_path: 'cutout.webp', use_cutout: true },
    tagging: { status: 'suggested', suggestion: BLUE_SHIRT_TAGS },
    ...overrides,
  };
}

it('keeps an edit and takes the other fields from the suggestion', () => {
  const draft = buildDraft({ edits: { colors: ['navy'] } });

  expect(toItemFields(draft)).toMatchObject({ colors: ['navy'], category: 'top', ai_tagged: true });
});

it('does not mark a manually tagged item as AI-tagged', () => {
  const edits = { category: 'bag', colors: ['brown'] };

  expect(toItemFields(buildDraft({ tagging: { status: 'failed' }, edits })).ai_tagged).toBe(false);
});

it('uses the original photo when the user prefers it', () => {
  expect(toItemFields(buildDraft({ prefersCutout: false })).use_cutout).toBe(false);
});

it('never uses a cutout that does not exist', () => {
  const photo = { photo_path: 'photo.jpg', cutout_path: null, use_cutout: false };

  expect(toItemFields(buildDraft({ photo, prefersCutout: true })).use_cutout).toBe(false);
});

it('is not ready without a category', () => {
  expect(isDraftReady(buildDraft({ tagging: UNCERTAIN_TAGGING }))).toBe(false);
});

it.each([
  [{ colors: ['navy'] }, 'Navy shirt'],
  [{ colors: ['white', 'blue'] }, 'Blue shirt'],
  [{ category: 'dress' }, 'Blue dress'],
  [{ name: 'Office shirt', colors: ['navy'] }, 'Office shirt'],
])('names a "Blue shirt" with the edits %j as %j', (edits, expectedName) => {
  expect(toItemFields(buildDraft({ edits })).name).toBe(expectedName);
});

describe('sortDraftsForReview', () => {
  const getSortedIds = (drafts) => sortDraftsForReview(drafts).map((draft) => draft.id);

  it('puts uncertain and failed drafts first', () => {
    const drafts = [
      buildDraft({ id: 'ready' }),
      buildDraft({ id: 'uncertain', tagging: UNCERTAIN_TAGGING }),
      buildDraft({ id: 'queued', stage: 'queued', tagging: null }),
      buildDraft({ id: 'failed', stage: 'failed', tagging: null }),
    ];

    expect(getSortedIds(drafts)).toEqual(['uncertain', 'failed', 'ready', 'queued']);
  });

  it('does not move a draft when its category is chosen', () => {
    const drafts = [
      buildDraft({ id: 'ready' }),
      buildDraft({ id: 'corrected', tagging: UNCERTAIN_TAGGING, edits: { category: 'top' } }),
    ];

    expect(getSortedIds(drafts)).toEqual(['corrected', 'ready']);
  });
});
