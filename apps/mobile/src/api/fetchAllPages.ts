const PAGE_SIZE = 200;

interface Page<Row> {
  results: Row[];
  next: string | null;
}

/** For a list that is needed whole offline: SQLite keeps only the first page of an infinite query. */
export async function fetchAllPages<Row>(
  fetchPage: (query: { cursor: string; limit: number }) => Promise<Page<Row>>
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page = await fetchPage({ cursor, limit: PAGE_SIZE });
    rows.push(...page.results);
    cursor = page.next;
  }
  return rows;
}
