import type { Post, ReportReason } from '../../api/generated';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  offensive: 'Offensive',
  other: 'Something else',
};

export function formatHashtags(styleTags: readonly string[]): string {
  return styleTags.map((tag) => `#${tag}`).join(' ');
}

/** Returns null for a visible post. */
export function getHiddenLabel(post: Pick<Post, 'status' | 'is_under_review'>): string | null {
  if (post.status === 'visible') {
    return null;
  }
  return post.is_under_review ? 'Under review' : 'Removed';
}
