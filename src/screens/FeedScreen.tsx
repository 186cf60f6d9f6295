import { difference } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { toStyleTagOption } from '../components/closet/chipOptions';
import { ChipGroup } from '../components/common/ChipGroup';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { NewPostSheet } from '../components/feed/NewPostSheet';
import { PostGrid } from '../components/feed/PostGrid';
import { SUGGESTED_STYLE_TAGS } from '../domain/options';
import type { TabScreenProps } from '../navigation/types';

export function FeedScreen({ navigation, route }: TabScreenProps<'Feed'>): ReactElement {
  const styleTag = route.params?.styleTag;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = (): void => setIsSheetVisible(true);
  // A tag from a post comes first, where its chip is visible without scrolling.
  const customTags = difference<string>(styleTag ? [styleTag] : [], SUGGESTED_STYLE_TAGS);
  const styleTags = [...customTags, ...SUGGESTED_STYLE_TAGS];

  return (
    <Screen>
      <TabHeader title="Feed">
        <IconButton icon="plus-box-outline" accessibilityLabel="New post" onPress={openSheet} />
      </TabHeader>
      <ChipGroup<string | null>
        accessibilityLabel="Style"
        variant="category"
        options={[{ value: null, label: 'All' }, ...styleTags.map(toStyleTagOption)]}
        selected={styleTag ?? null}
        onPress={(tag) => navigation.setParams({ styleTag: tag ?? undefined })}
      />
      <PostGrid
        list={{ kind: 'feed', styleTag }}
        scrollResetKey={route.params}
        emptyState={
          <EmptyState
            illustration="feed"
            title="No posts yet"
            message={`Be the first to share ${styleTag ? 'an outfit in this style' : 'an outfit'}.`}
            action={{ label: 'Post an outfit', onPress: openSheet }}
          />
        }
      />
      <NewPostSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}
