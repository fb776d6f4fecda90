import { useEffect, useState } from 'react';

import { useUserStore } from '../../../contexts/UserStoreProvider';
import { readPreviewValues, storePreviewValues } from '../../../services/miniApps/previewValues';
import type { StoredValues } from '../../../utils/sandbox/storedValues';

interface PreviewValues {
  /** Undefined until the stored values are read. */
  values: StoredValues | undefined;
  updateValues: (values: StoredValues) => void;
}

/** Holds what was entered in a build's preview, and keeps it on the phone until Save. */
export function usePreviewValues(buildId: string): PreviewValues {
  const { drafts } = useUserStore();
  const [values, setValues] = useState<StoredValues>();

  useEffect(() => {
    void readPreviewValues(drafts, buildId).then(setValues);
  }, [drafts, buildId]);

  function updateValues(nextValues: StoredValues): void {
    setValues(nextValues);
    void storePreviewValues(drafts, buildId, nextValues);
  }

  return { values, updateValues };
}
