import { type ReactElement, useState } from 'react';

import type { WearLog } from '../../api/generated';
import { useRecordTitle } from '../../hooks/useRecordTitle';
import { Button } from '../common/Button';
import { OutfitHeading } from './OutfitHeading';
import { OutfitPager } from './OutfitPager';
import { PagerCaption } from './PagerCaption';
import { RecordedOutfitPage } from './RecordedOutfitPage';

type Props = {
  /** Today's wears, newest first. Must not be empty. */
  wearLogs: WearLog[];
  onShowSuggestions: () => void;
};

export function WornOutfits({ wearLogs, onShowSuggestions }: Props): ReactElement {
  const [scrollIndex, setScrollIndex] = useState(0);
  const activeIndex = Math.min(scrollIndex, wearLogs.length - 1);
  const title = useRecordTitle(wearLogs[activeIndex]!);
  return (
    <>
      <OutfitHeading icon="check-circle" title="You’re wearing" />
      <OutfitPager
        pages={wearLogs.map((log) => (
          <RecordedOutfitPage key={log.id} record={log} />
        ))}
        activeIndex={activeIndex}
        onIndexChange={setScrollIndex}
      />
      <PagerCaption text={title} pageCount={wearLogs.length} activeIndex={activeIndex} />
      <Button label="See other outfits" variant="secondary" onPress={onShowSuggestions} />
    </>
  );
}
