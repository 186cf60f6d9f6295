import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { NewPostSheet } from '../components/feed/NewPostSheet';
import { PostGrid } from '../components/feed/PostGrid';
import { ProfileSummary } from '../components/profile/ProfileSummary';
import type { StackScreenProps } from '../navigation/types';
import { useProfile } from '../stores/sessionStore';
import { spacing } from '../styles/metrics';

const LIST_OPTIONS = [
  { value: 'own', label: 'Posts' },
  { value: 'saved', label: 'Saved' },
] as const;

export function ProfileScreen({ navigation }: StackScreenProps<'Profile'>): ReactElement {
  const isModerator = useProfile().is_moderator;
  const [listKind, setListKind] = useState<'own' | 'saved'>('own');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const header = (
    <View style={styles.header}>
      <ProfileSummary />
      {isModerator && (
        <ListGroup>
          <ListRow
            icon="shield-check-outline"
            label="Moderation"
            onPress={() => navigation.navigate('Moderation')}
          />
        </ListGroup>
      )}
      <SegmentedControl
        accessibilityLabel="Posts to show"
        options={LIST_OPTIONS}
        value={listKind}
        onChange={setListKind}
      />
    </View>
  );

  const emptyState =
    listKind === 'own' ? (
      <EmptyState
        illustration="outfits"
        title="You haven’t posted yet"
        action={{ label: 'Post an outfit', onPress: () => setIsSheetVisible(true) }}
      />
    ) : (
      <EmptyState
        illustration="feed"
        title="Posts you save appear here"
        action={{
          label: 'Browse the feed',
          onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
        }}
      />
    );

  return (
    <Screen>
      <NavigationHeader title="Profile">
        <IconButton
          icon="cog-outline"
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </NavigationHeader>
      <PostGrid list={{ kind: listKind }} header={header} emptyState={emptyState} />
      <NewPostSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
