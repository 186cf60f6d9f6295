import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Category, Item } from '../../api/generated';
import { rankAlternatives } from '../../domain/recommendation';
import type { Suggestion } from '../../domain/suggestions';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { Suggestions } from '../../hooks/useSuggestions';
import { useItemsById } from '../../stores/closetHooks';
import { AppText } from '../common/AppText';
import { OptionalOuterwearRow } from './OptionalOuterwearRow';
import { OutfitActions } from './OutfitActions';
import { OutfitPage } from './OutfitPage';
import { OutfitPager } from './OutfitPager';
import { PagerCaption } from './PagerCaption';
import { SwapItemSheet } from './SwapItemSheet';

const OPTIONAL_CATEGORIES: Category[] = ['outerwear', 'bag', 'accessory'];

type Props = { suggestions: Suggestions; onWorn: () => void };

/** `suggestions.outfits` must not be empty. */
export function SuggestionPager({ suggestions, onWorn }: Props): ReactElement {
  const { outfits, options, lockedItemIds, editOutfit } = suggestions;
  const itemsById = useItemsById();
  // A short screen has no room for text inside a page, so the caption shows the note.
  const isCompact = useIsShortScreen();
  const [scrollIndex, setScrollIndex] = useState(0);
  // The sheet keeps its content while it animates out, so its visibility is separate state.
  const [swap, setSwap] = useState<{ outfit: Suggestion; item: Item; alternatives: Item[] }>();
  const [isSwapVisible, setIsSwapVisible] = useState(false);
  const activeIndex = Math.min(scrollIndex, outfits.length - 1);
  const activeOutfit = outfits[activeIndex]!;

  function openSwap(outfit: Suggestion, item: Item): void {
    setSwap({ outfit, item, alternatives: rankAlternatives(item, outfit.itemIds, options) });
    setIsSwapVisible(true);
  }

  function replaceItem(outfit: Suggestion, item: Item, replacementIds: string[]): void {
    editOutfit(
      outfit,
      outfit.itemIds.flatMap((id) => (id === item.id ? replacementIds : id)),
    );
    setIsSwapVisible(false);
  }

  function renderPage(outfit: Suggestion, index: number): ReactElement {
    const layer = itemsById.get(outfit.optionalOuterwearId ?? '');
    return (
      <OutfitPage
        itemIds={outfit.itemIds}
        lockedItemIds={lockedItemIds}
        note={isCompact ? null : outfit.note}
        itemHint="Swaps or locks this piece"
        onItemPress={(item) => openSwap(outfit, item)}
      >
        {layer && (
          <OptionalOuterwearRow
            item={layer}
            reason={outfit.optionalOuterwearReason}
            onAdd={() => editOutfit(outfit, [...outfit.itemIds, layer.id])}
          />
        )}
        {!layer && !outfit.note && !isCompact && (
          <AppText
            variant="caption"
            color="onGarmentTile"
            isCentered
            style={index === activeIndex ? styles.hint : styles.inactiveHint}
          >
            Tap a piece to swap or lock it
          </AppText>
        )}
      </OutfitPage>
    );
  }

  return (
    <>
      <OutfitPager
        pages={outfits.map(renderPage)}
        activeIndex={activeIndex}
        onIndexChange={setScrollIndex}
      />
      <PagerCaption
        text={(isCompact && activeOutfit.note) || activeOutfit.reason}
        pageCount={outfits.length}
        activeIndex={activeIndex}
      />
      <OutfitActions
        itemIds={activeOutfit.itemIds}
        onWorn={onWorn}
        onRegenerate={suggestions.regenerate}
      />
      {swap && (
        <SwapItemSheet
          isVisible={isSwapVisible}
          item={swap.item}
          alternatives={swap.alternatives}
          isLocked={lockedItemIds.includes(swap.item.id)}
          onSwap={({ id }) => replaceItem(swap.outfit, swap.item, [id])}
          onToggleLock={() => suggestions.toggleLock(swap.item)}
          onRemove={
            OPTIONAL_CATEGORIES.includes(swap.item.category)
              ? () => replaceItem(swap.outfit, swap.item, [])
              : undefined
          }
          onClose={() => setIsSwapVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { opacity: 0.75 },
  // Invisible but laid out, so that a collage keeps its size as it scrolls in.
  inactiveHint: { opacity: 0 },
});
