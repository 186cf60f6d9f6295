import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getDraftPhoto, isDraftPending, type ItemDraft } from '../../domain/itemDraft';
import { useImportQueue } from '../../stores/importHooks';
import { CutoutButton } from '../closet/CutoutButton';
import { PhotoFrame } from '../closet/PhotoFrame';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { DraftPhoto } from './DraftPhoto';
import { getDraftName } from './importText';
import { useDraftCommands } from './useDraftCommands';

type Props = { draft: ItemDraft; style?: StyleProp<ViewStyle> };

/** A draft's photo, which opens its form, with the remove and cutout buttons on top. */
export function DraftTile({ draft, style }: Props): ReactElement {
  const navigation = useNavigation();
  const { setPrefersCutout } = useImportQueue();
  const { removeDrafts } = useDraftCommands();
  const name = getDraftName(draft);

  return (
    <View style={style}>
      <Touchable
        accessibilityLabel={`Edit ${name}`}
        onPress={() => navigation.navigate('AddItem', { draftId: draft.id, origin: 'review' })}
      >
        <PhotoFrame>
          <DraftPhoto draft={draft} size="thumbnail" />
        </PhotoFrame>
      </Touchable>
      {!isDraftPending(draft) && (
        <CutoutButton
          isCompact
          photo={getDraftPhoto(draft)}
          onChange={(useCutout) => setPrefersCutout(draft.id, useCutout)}
        />
      )}
      <IconButton
        icon="close"
        fill="background"
        color="secondaryText"
        accessibilityLabel={`Remove ${name}`}
        onPress={() => void removeDrafts([draft.id])}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({ removeButton: { position: 'absolute', top: 0, right: 0 } });
