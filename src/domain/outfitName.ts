import type { Category, Item } from '../api/generated';
import { zOutfitCreate } from '../api/generated/zod.gen';
import { getItemName } from './itemText';
import { formatList } from './text';

const GARMENT_CATEGORIES: Category[] = ['dress', 'top', 'bottom'];

/** Names an outfit after its main pieces, or after the first of them if that would be too long. */
export function suggestOutfitName(items: readonly Item[]): string {
  const garments = GARMENT_CATEGORIES.flatMap((category) =>
    items.filter((item) => item.category === category),
  );
  const names = (garments.length > 0 ? garments : items).map(getItemName);
  const fullName = formatList(names);
  return zOutfitCreate.shape.name.safeParse(fullName).success ? fullName : names[0]!;
}
