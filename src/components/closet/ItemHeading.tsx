import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../api/generated';
import { getItemName } from '../../domain/itemText';
import { COLOR_LABELS } from '../../domain/options';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { toStyleTagOption } from './chipOptions';

type Props = { item: Item };

export function ItemHeading({ item }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {getItemName(item)}
      </AppText>
      <View style={styles.tags}>
        {item.colors.map((color) => (
          <Chip key={color} label={COLOR_LABELS[color]} swatch={color} />
        ))}
        {item.style_tags.map((tag) => (
          <Chip key={tag} label={toStyleTagOption(tag).label} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
