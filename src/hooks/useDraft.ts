import { useEffect, useState } from 'react';

import { useUserStore } from '../contexts/UserStoreProvider';

interface Draft {
  draft: string;
  updateDraft: (text: string) => void;
}

/** Holds unsent text, and stores each change under `draftKey`. */
export function useDraft(draftKey: string): Draft {
  const { drafts } = useUserStore();
  const [draft, setDraft] = useState('');

  useEffect(() => {
    void drafts.getItem(draftKey).then((storedText) => {
      if (storedText) {
        setDraft((typedText) => typedText || storedText);
      }
    });
  }, [drafts, draftKey]);

  function updateDraft(text: string): void {
    setDraft(text);
    void (text === '' ? drafts.removeItem(draftKey) : drafts.setItem(draftKey, text));
  }

  return { draft, updateDraft };
}
