import { useEffect } from 'react';

import type { TabParamList } from '../../../navigation/routes.ts';
import { type SheetController, useSheet } from '../../../ui/useSheet.ts';

/** A sheet whose value is a draft id. Each navigation with `postDraftId` opens it. */
export function usePostNowSheet(params: TabParamList['Planner']): SheetController<string> {
  const sheet = useSheet<string>();
  const { open } = sheet;

  useEffect(() => {
    if (params?.postDraftId) open(params.postDraftId);
  }, [params, open]);

  return sheet;
}
