import type { ReactElement } from 'react';

import type { Item } from '../../api/generated';
import { formatRelativeDate } from '../../domain/dates';
import { formatMoney, getCostPerWear } from '../../domain/price';
import { useToday } from '../../hooks/useToday';
import { useProfile } from '../../stores/sessionStore';
import { FigureRow } from '../common/FigureRow';

type Props = { item: Item };

export function ItemFigures({ item }: Props): ReactElement {
  const today = useToday();
  const { currency } = useProfile();
  const costPerWear = getCostPerWear(item);

  const figures = [
    { label: 'Wears', value: item.wear_count },
    {
      label: 'Last worn',
      value: item.last_worn_on ? formatRelativeDate(item.last_worn_on, today) : 'Never',
    },
    {
      label: 'Cost per wear',
      value: costPerWear === null ? null : formatMoney(costPerWear, currency),
    },
  ];

  return <FigureRow figures={figures} />;
}
