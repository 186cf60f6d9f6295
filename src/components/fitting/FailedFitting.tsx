import type { ReactElement } from 'react';

import type { Fitting } from '../../api/generated';
import { describeFittingFailure } from '../../domain/fittings';
import { useItemList } from '../../hooks/useItemList';
import { EmptyState } from '../common/EmptyState';
import { ScreenContent } from '../common/ScreenContent';
import { FittingItemRow } from './FittingItemRow';
import { QuickPreviewButton } from './QuickPreviewButton';
import { RepeatFittingButton } from './RepeatFittingButton';

type Props = { fitting: Fitting; onRetried: (fitting: Fitting) => void };

export function FailedFitting({ fitting, onRetried }: Props): ReactElement {
  const items = useItemList(fitting.item_ids);
  return (
    <ScreenContent>
      <EmptyState
        illustration="error"
        title="This try-on didn’t finish"
        message={describeFittingFailure(fitting.error)}
      />
      <FittingItemRow items={items} />
      <RepeatFittingButton fitting={fitting} onStarted={onRetried} />
      <QuickPreviewButton label="Use Quick preview instead" items={items} />
    </ScreenContent>
  );
}
