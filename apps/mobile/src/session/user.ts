import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readResponse, type Schemas, type User } from '../api';
import { useSession } from './contexts';
import { USER_QUERY_KEY } from './sessionManager';

type UserChanges = Schemas['PatchedUserRequest'];

export function useUserQuery(): UseQueryResult<User> {
  const { api } = useSession();
  return useQuery({ queryKey: USER_QUERY_KEY, queryFn: () => readResponse(api.GET('/me')) });
}

/** For components below the signed-in navigator, which renders once the user has loaded. */
export function useUser(): User {
  const { data } = useUserQuery();
  if (!data) throw new Error('useUser requires the user query to have data');
  return data;
}

export function useUpdateUser(): UseMutationResult<User, Error, UserChanges> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body: UserChanges) => readResponse(api.PATCH('/me', { body })),
    onSuccess: user => queryClient.setQueryData(USER_QUERY_KEY, user),
  });
}
