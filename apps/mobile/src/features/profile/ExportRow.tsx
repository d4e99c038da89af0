import { buildAccountExport } from '@creator-planner/core/account/buildAccountExport';
import { getIsoDate } from '@creator-planner/core/time/calendar';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useNow } from '../../data/useNow.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { showToast } from '../../ui/toast.ts';

export function ExportRow(): ReactNode {
  const { userId, email, store, getTimestamp } = useAccount();
  const { sharing } = useServices();
  const today = getIsoDate(useNow());
  const [isExporting, setIsExporting] = useState(false);

  async function exportAccount(): Promise<void> {
    setIsExporting(true);
    try {
      await sharing.shareFile({
        name: `creator-planner-${today}.json`,
        mimeType: 'application/json',
        content: buildAccountExport({
          exportedAt: getTimestamp(),
          userId,
          email,
          listRecords: (collection) => store.listRecords(collection),
        }),
      });
    } catch {
      showToast({ message: 'Couldn’t export your data. Try again.', isError: true });
    }
    setIsExporting(false);
  }

  return (
    <ListRow
      icon={Download}
      label="Export my data"
      disabled={isExporting}
      aria-busy={isExporting}
      onPress={() => void exportAccount()}
    />
  );
}
