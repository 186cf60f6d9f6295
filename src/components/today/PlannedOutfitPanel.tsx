import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { PlannedOutfit, Weather } from '../../api/generated';
import { getCurrentConditions } from '../../domain/conditions';
import { getPlanWarning } from '../../domain/plannedOutfits';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useItemList } from '../../hooks/useItemList';
import { useRecordTitle } from '../../hooks/useRecordTitle';
import { useProfile } from '../../stores/sessionStore';
import { OutfitActions } from './OutfitActions';
import { OutfitHeading } from './OutfitHeading';
import { OutfitPager } from './OutfitPager';
import { PagerCaption } from './PagerCaption';
import { RecordedOutfitPage } from './RecordedOutfitPage';

type Props = { plan: PlannedOutfit; weather?: Weather; onShowSuggestions: () => void };

export function PlannedOutfitPanel({ plan, weather, onShowSuggestions }: Props): ReactElement {
  const items = useItemList(plan.item_ids);
  const title = useRecordTitle(plan);
  const unit = useProfile().temp_unit;
  const isCompact = useIsShortScreen();
  const note = getPlanWarning(items, weather ? getCurrentConditions(weather) : null, unit);
  return (
    <>
      <OutfitHeading icon="calendar-check" title="Planned for today" />
      <OutfitPager
        pages={[<RecordedOutfitPage key={plan.id} record={plan} note={isCompact ? null : note} />]}
        activeIndex={0}
        onIndexChange={noop}
      />
      <PagerCaption text={(isCompact && note) || title} pageCount={1} activeIndex={0} />
      <OutfitActions itemIds={plan.item_ids} onRegenerate={onShowSuggestions} />
    </>
  );
}
