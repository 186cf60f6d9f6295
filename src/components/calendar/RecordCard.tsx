import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { PlannedOutfit, WearLog } from '../../api/generated';
import { getItemName } from '../../domain/itemText';
import { useItemList } from '../../hooks/useItemList';
import { useOutfit } from '../../stores/closetHooks';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { RecordCollage } from './RecordCollage';

type Props = {
  record: WearLog | PlannedOutfit;
  status: string;
  deleteLabel: string;
  onDelete: () => void;
  children?: ReactNode;
};

/** A wear or a plan of the selected day. The collage of a saved outfit opens that outfit. */
export function RecordCard({
  record,
  status,
  deleteLabel,
  onDelete,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const items = useItemList(record.item_ids);
  const outfit = useOutfit(record.outfit_id);
  const collage = <RecordCollage record={record} />;

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.collage}>
          {outfit ? (
            <Touchable
              accessibilityLabel={`Open ${outfit.name || 'outfit'}`}
              onPress={() => navigation.navigate('SavedOutfit', { outfitId: outfit.id })}
            >
              {collage}
            </Touchable>
          ) : (
            collage
          )}
        </View>
        <View style={styles.details}>
          <AppText variant="labelBold" color="accentText" style={styles.status}>
            {status}
          </AppText>
          {outfit?.name ? <AppText variant="bodyBold">{outfit.name}</AppText> : null}
          <AppText variant="small" color="secondaryText" numberOfLines={4}>
            {items.map(getItemName).join(', ')}
          </AppText>
        </View>
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          accessibilityLabel={deleteLabel}
          onPress={onDelete}
          style={styles.deleteButton}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  collage: { width: '30%', maxWidth: 140 },
  details: { flex: 1, gap: 2, paddingLeft: spacing.md, paddingRight: spacing.xs },
  status: { marginTop: spacing.md, marginBottom: spacing.xs, marginRight: MIN_TOUCH_SIZE },
  deleteButton: { position: 'absolute', top: 0, right: 0 },
}));
