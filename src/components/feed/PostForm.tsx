import { useNavigation, StackActions } from '@react-navigation/native';
import { useForm, useStore } from '@tanstack/react-form';
import { union } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { zPostCreate } from '../../api/generated/zod.gen';
import { SUGGESTED_STYLE_TAGS } from '../../domain/options';
import { MAX_STYLE_TAGS } from '../../domain/styleTags';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { type NewPost, useCreatePost } from '../../queries/posts';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../stores/toastStore';
import { CARD_ASPECT_RATIO, radii } from '../../styles/metrics';
import { toStyleTagOption } from '../closet/chipOptions';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ChipField } from '../common/ChipField';
import { FormTextField } from '../common/FormTextField';
import { ScreenContent } from '../common/ScreenContent';

const MAX_CAPTION_LENGTH = zPostCreate.shape.caption.unwrap().unwrap().maxLength ?? undefined;

const FITTING_CONFIRMATION = {
  title: 'Post a photo of yourself?',
  message: 'This try-on shows you. Everyone on Wearcast will be able to see it.',
  confirmLabel: 'Post',
};

type Props = {
  source: NewPost['source'];
  initialTags: string[];
  /** The 3:4 preview of the image that will be posted. */
  children: ReactNode;
};

export function PostForm({ source, initialTags, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { height } = useWindowDimensions();
  const createPost = useCreatePost();

  const form = useForm({
    defaultValues: { caption: '', style_tags: initialTags },
    async onSubmit({ value }): Promise<void> {
      if ('fittingId' in source && !(await dialogs.requestConfirmation(FITTING_CONFIRMATION))) {
        return;
      }
      createPost.mutate({ ...value, source }, { onSuccess: showFeed });
    },
  });
  const markSaved = useDiscardPrompt(useStore(form.store, (state) => state.values.caption !== ''));

  function showFeed(): void {
    markSaved();
    showToast('Posted to the feed');
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Feed', params: { styleTag: undefined } }),
    );
  }

  return (
    <ScreenContent
      footer={
        <>
          {createPost.error && <Banner tone="error" message={getErrorMessage(createPost.error)} />}
          <Button label="Post" isLoading={createPost.isPending} onPress={form.handleSubmit} />
        </>
      }
    >
      <View style={[styles.preview, { height: height * 0.36 }]}>{children}</View>
      <AppText variant="small" color="secondaryText" isCentered>
        Others see this picture, caption and tags, but never your name or location.
      </AppText>
      <form.Field name="caption">
        {(field) => (
          <FormTextField
            field={field}
            label="Caption"
            hint={`${field.state.value.length} of ${MAX_CAPTION_LENGTH}`}
            multiline
            maxLength={MAX_CAPTION_LENGTH}
          />
        )}
      </form.Field>
      <form.Field name="style_tags">
        {(field) => (
          <ChipField
            field={field}
            label="Style"
            options={union(initialTags, SUGGESTED_STYLE_TAGS).map(toStyleTagOption)}
            maxCount={MAX_STYLE_TAGS}
          />
        )}
      </form.Field>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: CARD_ASPECT_RATIO,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
});
