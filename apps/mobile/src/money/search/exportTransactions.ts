import { readResponse } from '../../api';
import { getToday } from '../../format';
import type { Session } from '../../session';
import type { SearchFilters } from './filters';

export async function exportTransactions(
  { api, services }: Session,
  filters: SearchFilters
): Promise<void> {
  // Decoding the body as text would drop the byte order mark, which Excel needs.
  const content = await readResponse(
    api.GET('/transactions/export', { params: { query: filters }, parseAs: 'arrayBuffer' })
  );
  await services.fileSharer.shareFile({
    name: `xom-nho-${getToday()}.csv`,
    mimeType: 'text/csv',
    content: new Uint8Array(content),
  });
}
