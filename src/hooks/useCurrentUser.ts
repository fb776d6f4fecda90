import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { useUserStore } from '../contexts/UserStoreProvider';
import { currentUserQuery, updateCurrentUser } from '../services/account/currentUser';
import type { PatchedUserRequest, User } from '../types/api';

export function useCurrentUser(): User {
  const { initialUser } = useUserStore();
  return useQuery(currentUserQuery).data ?? initialUser;
}

export function useUpdateCurrentUser(): UseMutationResult<void, Error, PatchedUserRequest> {
  const { cache } = useUserStore();
  return useMutation({ mutationFn: (changes) => updateCurrentUser(cache, changes) });
}
