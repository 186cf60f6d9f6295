import type { ReactElement } from 'react';

import { useExportAccount } from '../../queries/account';
import { showToast } from '../../stores/toastStore';
import { ListRow } from '../common/ListRow';

export function ExportRow(): ReactElement {
  const exportAccount = useExportAccount();

  function startExport(): void {
    if (!exportAccount.isPending) {
      exportAccount.mutate(undefined, {
        onError: () => showToast('We couldn’t export your data. Check your connection.'),
      });
    }
  }

  return (
    <ListRow
      icon="tray-arrow-down"
      label="Export my data"
      description={exportAccount.isPending ? 'Preparing…' : 'Records and photos as a ZIP file'}
      onPress={startExport}
    />
  );
}
