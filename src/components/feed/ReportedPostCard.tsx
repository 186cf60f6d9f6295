import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ReportedPost } from '../../api/generated';
import { zReportReason } from '../../api/generated/zod.gen';
import { formatCount } from '../../domain/text';
import { type ModerationDecision, useModeratePost } from '../../queries/moderation';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { PostImage } from './PostImage';
import { formatHashtags, REPORT_REASON_LABELS } from './postText';

const DECISION_MESSAGES = { hide: 'Post hidden', restore: 'Post restored' };

type Props = { post: ReportedPost };

export function ReportedPostCard({ post }: Props): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const moderatePost = useModeratePost(post.id);
  const pendingDecision = moderatePost.isPending ? moderatePost.variables : null;
  const reasonCounts = zReportReason.options
    .filter((reason) => post.report_counts[reason] > 0)
    .map((reason) => `${REPORT_REASON_LABELS[reason]}\u00A0(${post.report_counts[reason]})`);

  async function applyDecision(decision: ModerationDecision): Promise<void> {
    try {
      // Restoring unmounts this card, which would drop the callbacks of `mutate`.
      await moderatePost.mutateAsync(decision);
      showToast(DECISION_MESSAGES[decision]);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Touchable accessibilityLabel="Enlarge the picture" onPress={() => setIsEnlarged(true)}>
          <PostImage post={post} style={styles.image} />
        </Touchable>
        <View style={styles.details}>
          <AppText variant="section">{formatCount(post.report_count, 'report')}</AppText>
          <AppText variant="label" color="destructive">
            {reasonCounts.join(' · ')}
          </AppText>
          <AppText variant="small">{post.caption}</AppText>
          <AppText variant="caption" color="secondaryText">
            {formatHashtags(post.style_tags)}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          label="Hide"
          icon="eye-off-outline"
          variant="destructive"
          size="small"
          isDisabled={post.status === 'hidden' && !post.is_under_review}
          isLoading={pendingDecision === 'hide'}
          onPress={() => applyDecision('hide')}
          style={styles.action}
        />
        <Button
          label="Restore"
          icon="check"
          variant="secondary"
          size="small"
          isLoading={pendingDecision === 'restore'}
          onPress={() => applyDecision('restore')}
          style={styles.action}
        />
      </View>
      <Sheet isVisible={isEnlarged} title="Reported post" onClose={() => setIsEnlarged(false)}>
        <PostImage post={post} isFullSize style={{ height: height * 0.55, alignSelf: 'center' }} />
      </Sheet>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  image: { width: 114 },
  details: { flex: 1, gap: spacing.xs },
  action: { flex: 1, backgroundColor: colors.background },
}));
