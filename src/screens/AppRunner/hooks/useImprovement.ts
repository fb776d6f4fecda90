import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenBuilds, useStartBuild } from '../../../hooks/useBuilds';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { getBuildFailureMessage } from '../../../i18n/buildFailureMessage';
import type { Build } from '../../../types/api';

/** In the mode `build`, the sheet is open only as long as the app has an open build. */
type SheetMode = 'closed' | 'instruction' | 'build';

export interface Improvement {
  /** The app's newest running or failed build. */
  build: Build | undefined;
  instruction: string;
  failureMessage: string | null;
  isSubmitting: boolean;
  isSheetOpen: boolean;
  setInstruction: (instruction: string) => void;
  openSheet: () => void;
  closeSheet: () => void;
  proposeFix: (errorMessage: string) => void;
  submitInstruction: () => void;
}

/** Holds the state of the Improve sheet, so that closing the sheet loses no typed text. */
export function useImprovement(appId: string, scriptError: string | undefined): Improvement {
  const { t } = useTranslation('apps');
  const build = useOpenBuilds().find((openBuild) => openBuild.appId === appId);
  const { mutate: startBuild, error, isPending } = useStartBuild(build);
  const [sheetMode, setSheetMode] = useState<SheetMode>(scriptError ? 'instruction' : 'closed');
  const [errorToFix, setErrorToFix] = useState(scriptError);
  const [draft, setDraft] = useState<string | null>(null);

  const fixInstruction = errorToFix && t('improve.fixInstruction', { message: errorToFix });
  const instruction = draft ?? fixInstruction ?? build?.prompt ?? '';
  useUnsavedChangesGuard(Boolean(draft?.trim()));

  function proposeFix(errorMessage: string): void {
    setErrorToFix(errorMessage);
    setDraft(null);
    setSheetMode('instruction');
  }

  function showStartedBuild(): void {
    setErrorToFix(undefined);
    setDraft(null);
    setSheetMode('build');
  }

  return {
    build,
    instruction,
    failureMessage: getBuildFailureMessage(error, build),
    isSubmitting: isPending,
    isSheetOpen: sheetMode === 'instruction' || (sheetMode === 'build' && build !== undefined),
    setInstruction: setDraft,
    openSheet: () => setSheetMode(build ? 'build' : 'instruction'),
    closeSheet: () => setSheetMode('closed'),
    proposeFix,
    submitInstruction: () => startBuild({ appId, instruction }, { onSuccess: showStartedBuild }),
  };
}
