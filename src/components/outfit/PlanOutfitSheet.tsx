import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { Outfit } from '../../api/generated';
import { addDays, formatDate, type LocalDate } from '../../domain/dates';
import { usePlanOutfit } from '../../hooks/usePlanOutfit';
import { useToday } from '../../hooks/useToday';
import { usePlannedOutfits } from '../../stores/closetHooks';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

const DAY_COUNT = 7;

type Props = { outfit: Outfit; isVisible: boolean; onClose: () => void };

/** Plans `outfit` for a day of the coming week. */
export function PlanOutfitSheet({ outfit, isVisible, onClose }: Props): ReactElement {
  const today = useToday();
  const plans = usePlannedOutfits();
  const planOutfit = usePlanOutfit();

  function describePlan(date: LocalDate): string | undefined {
    const plan = plans.find(({ planned_on }) => planned_on === date);
    return plan && (plan.outfit_id === outfit.id ? 'Already planned' : 'Replaces another plan');
  }

  function selectDate(date: LocalDate): void {
    planOutfit({ itemIds: outfit.item_ids, outfitId: outfit.id, date });
    onClose();
  }

  return (
    <Sheet title="Plan for" isVisible={isVisible} onClose={onClose}>
      <ListGroup>
        {range(1, DAY_COUNT + 1).map((offset) => {
          const date = addDays(today, offset);
          return (
            <ListRow
              key={date}
              label={offset === 1 ? 'Tomorrow' : formatDate(date, 'long')}
              description={describePlan(date)}
              onPress={() => selectDate(date)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
