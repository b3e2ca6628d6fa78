import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AssistantKey } from '@xomnho/design';

import { readResponse, type User } from '../api';
import { USER_QUERY_KEY, useSession } from '../session';

export function useSetAssistants(): UseMutationResult<User, Error, AssistantKey[]> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (assistantKeys: AssistantKey[]) =>
      readResponse(api.PUT('/me/assistants', { body: { assistantKeys } })),
    onSuccess: user => queryClient.setQueryData(USER_QUERY_KEY, user),
  });
}
