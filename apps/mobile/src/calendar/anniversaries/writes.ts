import { ignoreNotFound, readResponse, type Schemas } from '../../api';
import type { Session } from '../../session';
import type { OutboxOperation } from '../../storage';

type Anniversary = Schemas['Anniversary'];

export interface AnniversaryWrite {
  action: 'create' | 'update' | 'delete';
  anniversary: Anniversary;
}

export const ANNIVERSARIES_QUERY_KEY = ['anniversaries'];

export function applyWrite(
  anniversaries: Anniversary[],
  { action, anniversary }: AnniversaryWrite
): Anniversary[] {
  const others = anniversaries.filter(({ id }) => id !== anniversary.id);
  return action === 'delete' ? others : [...others, anniversary];
}

async function sendWrite({ action, anniversary: body }: AnniversaryWrite, api: Session['api']) {
  const params = { path: { id: body.id } };
  if (action === 'create') return readResponse(api.POST('/anniversaries', { body }));
  if (action === 'update') return readResponse(api.PATCH('/anniversaries/{id}', { params, body }));
  return ignoreNotFound(readResponse(api.DELETE('/anniversaries/{id}', { params })));
}

export const writeAnniversaryOperation: OutboxOperation<AnniversaryWrite> = {
  type: 'anniversary.write',
  async send(write, { api, queryClient }) {
    await sendWrite(write, api);
    // Keeps the change on screen if the connection drops before the list is fetched again.
    queryClient.setQueryData<Anniversary[]>(
      ANNIVERSARIES_QUERY_KEY,
      stored => stored && applyWrite(stored, write)
    );
    await queryClient.invalidateQueries({ queryKey: ANNIVERSARIES_QUERY_KEY });
  },
};
