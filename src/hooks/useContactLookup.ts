import { useIsFocused } from '@react-navigation/native';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersProvider';
import { type ContactLookupResult, lookUpContact } from '../services/actions/contactLookup';

export interface ContactLookup {
  result: ContactLookupResult | undefined;
  hasError: boolean;
  retry: () => void;
  shareMoreContacts: () => void;
}

/**
 * Matches `contactName` against the phone's contacts, and again on each return to the foreground.
 * Once `contactName` is undefined, the last result for `messageId` stays.
 */
export function useContactLookup(messageId: string, contactName?: string): ContactLookup {
  const { contacts } = useAdapters();
  // Talk Mode and the conversation below it show the same action, and only one of them may prompt.
  const isFocused = useIsFocused();

  const query = useQuery({
    queryKey: ['contactLookup', messageId],
    // Closing the system prompt is a return to the foreground, so a refetch must not prompt again.
    queryFn: contactName
      ? ({ client, queryKey }) =>
          lookUpContact(contacts, contactName, { canPrompt: !client.getQueryData(queryKey) })
      : skipToken,
    enabled: isFocused,
    refetchOnWindowFocus: 'always',
    retry: false,
    // Contacts are not copied into the stored cache.
    persister: undefined,
  });

  const accessPicker = useMutation({
    mutationFn: () => contacts.presentAccessPicker(),
    onSettled: () => query.refetch(),
  });

  return {
    result: query.data,
    hasError: query.isError,
    retry: () => void query.refetch(),
    shareMoreContacts: () => accessPicker.mutate(),
  };
}
