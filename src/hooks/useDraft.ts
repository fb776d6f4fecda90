import { useEffect, useState } from 'react';

import { useUserStore } from '../contexts/UserStoreProvider';

interface Draft {
  draft: string;
  updateDraft: (text: string) => void;
}

/** Holds unsent text, and stores each change under `draftKey`. */
export function useDraft(draftKey: string): Draft {
  const { drafts } = useUserStore();
  const [draft, setDraft] = useState({ text: '', storageKey: draftKey });

  useEffect(() => {
    void drafts.getItem(draftKey).then((storedText) => {
      if (storedText) {
        setDraft((typedDraft) =>
          typedDraft.text ? typedDraft : { text: storedText, storageKey: draftKey },
        );
      }
    });
  }, [drafts, draftKey]);

  function updateDraft(text: string): void {
    // The text stays in the input when `draftKey` changes, so its stored copy moves with it.
    if (draft.text !== '' && draft.storageKey !== draftKey) {
      void drafts.removeItem(draft.storageKey);
    }

    setDraft({ text, storageKey: draftKey });
    void (text === '' ? drafts.removeItem(draftKey) : drafts.setItem(draftKey, text));
  }

  return { draft: draft.text, updateDraft };
}
