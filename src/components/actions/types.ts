import type { ReactNode } from 'react';

import type { ContactLookup } from '../../hooks/useContactLookup';
import type { IconName, LabeledAction } from '../../types/controls';
import type { RegionalSettings } from '../../types/regionalSettings';

/** Why this phone cannot run a proposed action. */
type BlockedStatus = 'loading' | 'needsPermission' | 'unavailable';

export type ActionStatus =
  BlockedStatus | 'needsChoice' | 'ready' | 'running' | 'done' | 'cancelled' | 'failed';

export interface ActionDetail {
  label: string;
  value: string;
  previousValue?: string;
}

export interface ActionChoice {
  id: string;
  label: string;
  detail?: string;
  /** Shown after `detail`, but not read aloud. */
  phoneNumber?: string;
  /** Replaces the action's sentence once this choice is selected. */
  sentence: string;
  /** Sent to the server with Confirm. */
  entityIds?: string[];
}

export interface PresenterContext {
  settings: RegionalSettings;
  now: Date;
  contactLookup: ContactLookup;
  selectedChoiceId: string | undefined;
}

/** Everything that differs between action types. Sentences are both shown and read aloud. */
export interface ActionPresentation {
  icon: IconName;
  title: string;
  /** Exactly what Confirm will do, or the question that `choices` answer. */
  sentence: string;
  details?: ActionDetail[];
  warning?: string;
  /** The user selects exactly one before Confirm. */
  choices?: ActionChoice[];
  blockedStatus?: BlockedStatus;
  /** Offered in place of Confirm while the action is blocked. */
  recovery?: LabeledAction;
  doneSentence: string;
  /** Defaults to the translation of the action's error code. */
  failureSentence?: string;
  /** The footer of the transcript card once the action is done. */
  result?: ReactNode;
  /** The query keys to invalidate after Confirm. */
  changedResources: string[];
  /** Opened in the dialer after Confirm. */
  dialableNumber?: string;
  /** Whether to request notification permission after Confirm. */
  hasAlert?: boolean;
}

export interface ActionController extends Pick<
  ActionPresentation,
  'icon' | 'title' | 'sentence' | 'details' | 'warning' | 'recovery' | 'result'
> {
  status: ActionStatus;
  choices: ActionChoice[];
  selectedChoiceId: string | undefined;
  selectChoice: (choiceId: string) => void;
  /** Has an effect only while the status is `ready`. */
  confirm: () => void;
  cancel: () => void;
  /** Set once the status is `done`, `cancelled` or `failed`. */
  outcomeSentence: string | undefined;
  /** Set when Confirm or Cancel was not accepted, and the action is still proposed. */
  requestError: string | undefined;
  /** When Confirm or Cancel was last sent, in epoch milliseconds. Tells repeated errors apart. */
  submittedAt: number;
}
