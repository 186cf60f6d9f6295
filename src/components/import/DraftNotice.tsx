import type { ReactElement } from 'react';

import { canRetryDraft, type ItemDraft } from '../../domain/itemDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useImportQueue } from '../../stores/importHooks';
import { Banner } from '../common/Banner';
import { describeDraftProblem } from './importText';

type Props = { draft: ItemDraft };

/** Says why the form is not filled in, and offers Retry where it can help. */
export function DraftNotice({ draft }: Props): ReactElement | null {
  const { retryDraft } = useImportQueue();
  const isOnline = useIsOnline();
  const problem = describeDraftProblem(draft);

  if (draft.stage === 'queued' && !isOnline) {
    return <Banner icon="cloud-off-outline" message="We’ll carry on when you’re back online." />;
  }
  if (problem === null) {
    return null;
  }
  const isFailed = draft.stage === 'failed';
  return (
    <Banner
      tone={isFailed ? 'error' : 'accent'}
      icon={isFailed ? undefined : 'tag-outline'}
      message={problem}
      action={
        canRetryDraft(draft) ? { label: 'Retry', onPress: () => retryDraft(draft.id) } : undefined
      }
    />
  );
}
