import type { ContactLookup } from '../../../hooks/useContactLookup';
import { i18n } from '../../../i18n';
import type { CallContactAction } from '../../../types/api';
import type { ContactNumber } from '../../../utils/contactMatching';
import type { ActionChoice, ActionPresentation, PresenterContext } from '../types';

const MAX_CHOICE_COUNT = 8;

export function presentCallContact(
  { args, state, error }: CallContactAction,
  { contactLookup, selectedChoiceId }: PresenterContext,
): ActionPresentation {
  const numbers = contactLookup.result?.numbers ?? [];
  const target =
    numbers.length === 1
      ? numbers[0]
      : numbers.find(({ dialableNumber }) => dialableNumber === selectedChoiceId);
  const name = target?.name ?? args.contactName;

  return {
    icon: 'phone',
    title: i18n.t('actions:call.title'),
    sentence: target ? describeCall(target) : i18n.t('actions:call.sentence', { name }),
    doneSentence: i18n.t('actions:call.done', { name }),
    failureSentence:
      target && error === 'dialer_unavailable'
        ? i18n.t('actions:call.dialerFailed', { name, number: target.number })
        : undefined,
    changedResources: [],
    dialableNumber: target?.dialableNumber,
    ...(state === 'proposed' && (presentBlocker(contactLookup, name) ?? presentNumbers(numbers))),
  };
}

function presentBlocker(
  lookup: ContactLookup,
  contactName: string,
): Partial<ActionPresentation> | null {
  const { result } = lookup;

  if (lookup.hasError) {
    return {
      blockedStatus: 'unavailable',
      sentence: i18n.t('actions:call.unreadable'),
      recovery: { label: i18n.t('retry'), onPress: lookup.retry },
    };
  }
  if (!result) {
    return { blockedStatus: 'loading' };
  }
  if (result.access === 'none') {
    return {
      blockedStatus: 'needsPermission',
      icon: 'users',
      title: i18n.t('actions:call.permissionTitle'),
      sentence: i18n.t('actions:call.permissionMessage'),
    };
  }
  if (result.numbers.length === 0) {
    const shareMore = {
      label: i18n.t('actions:call.shareMore'),
      onPress: lookup.shareMoreContacts,
    };
    return {
      blockedStatus: 'unavailable',
      icon: 'user-x',
      sentence: i18n.t('errors:contact_not_found'),
      details: [{ label: i18n.t('actions:call.searchedName'), value: contactName }],
      recovery: result.access === 'limited' ? shareMore : undefined,
    };
  }
  return null;
}

function presentNumbers(numbers: ContactNumber[]): Partial<ActionPresentation> {
  if (numbers.length === 1) {
    const label = i18n.t('actions:call.number');
    return { details: numbers.map(({ number }) => ({ label, value: number })) };
  }

  const [name, ...otherNames] = new Set(numbers.map((contactNumber) => contactNumber.name));
  return {
    sentence:
      otherNames.length > 0
        ? i18n.t('actions:call.choosePerson')
        : i18n.t('actions:call.chooseNumber', { name }),
    choices: numbers.slice(0, MAX_CHOICE_COUNT).map(createChoice),
    warning: numbers.length > MAX_CHOICE_COUNT ? i18n.t('actions:call.moreMatches') : undefined,
  };
}

function createChoice(contactNumber: ContactNumber): ActionChoice {
  return {
    id: contactNumber.dialableNumber,
    label: contactNumber.name,
    detail: contactNumber.label ?? undefined,
    phoneNumber: contactNumber.number,
    sentence: describeCall(contactNumber),
  };
}

function describeCall({ name, label }: ContactNumber): string {
  return label
    ? i18n.t('actions:call.sentenceWithLabel', { name, label })
    : i18n.t('actions:call.sentence', { name });
}
