import type { ReactElement } from 'react';

import type { PlannedOutfit } from '../../api/generated';
import type { Conditions } from '../../domain/conditions';
import type { LocalDate } from '../../domain/dates';
import { getPlanWarning } from '../../domain/plannedOutfits';
import { useItemList } from '../../hooks/useItemList';
import { useLogWear } from '../../hooks/useLogWear';
import { useClosetActions } from '../../stores/closetHooks';
import { useProfile } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { RecordCard } from './RecordCard';

type Props = { plan: PlannedOutfit; today: LocalDate; conditions: Conditions | null };

export function PlanCard({ plan, today, conditions }: Props): ReactElement {
  const { createPlannedOutfit, deletePlannedOutfit } = useClosetActions();
  const logWear = useLogWear();
  const items = useItemList(plan.item_ids);
  const unit = useProfile().temp_unit;
  const date = plan.planned_on;
  const warning = date >= today && getPlanWarning(items, conditions, unit);

  function deletePlan(): void {
    deletePlannedOutfit(plan.id);
    showToast('Plan removed', { label: 'Undo', onPress: () => createPlannedOutfit(plan) });
  }

  return (
    <RecordCard record={plan} status="Planned" deleteLabel="Remove plan" onDelete={deletePlan}>
      {warning ? <Banner tone="accent" icon="alert-outline" message={warning} /> : null}
      {date <= today && (
        <Button
          label={date === today ? 'Wear this' : 'I wore this'}
          size="small"
          onPress={() => logWear({ itemIds: plan.item_ids, outfitId: plan.outfit_id, date })}
        />
      )}
    </RecordCard>
  );
}
