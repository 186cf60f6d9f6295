import { upperFirst } from 'es-toolkit';

import type { Category, Color, Season } from '../../api/generated';
import {
  CATEGORIES,
  CATEGORY_LABELS,
  COLOR_LABELS,
  COLORS,
  SEASON_LABELS,
  SEASONS,
} from '../../domain/options';
import type { ChipOption } from '../common/ChipGroup';

export const CATEGORY_OPTIONS: ChipOption<Category>[] = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value].singular,
}));

export const COLOR_OPTIONS: ChipOption<Color>[] = COLORS.map((value) => ({
  value,
  label: COLOR_LABELS[value],
  swatch: value,
}));

export const SEASON_OPTIONS: ChipOption<Season>[] = SEASONS.map((value) => ({
  value,
  label: SEASON_LABELS[value],
}));

export function toStyleTagOption(tag: string): ChipOption<string> {
  return { value: tag, label: upperFirst(tag) };
}
