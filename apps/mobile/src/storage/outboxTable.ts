import type { Database } from '../native';
import type { OutboxItem } from './outboxItem';

/** The rows of one user's outbox, in the order of insertion. */
export class OutboxTable {
  constructor(
    private readonly database: Database,
    private readonly userId: string
  ) {}

  async listItems(): Promise<OutboxItem[]> {
    const rows = await this.database.execute<{ item: string }>(
      'SELECT item FROM outbox_items WHERE owner_id = ? ORDER BY sequence',
      [this.userId]
    );
    return rows.map(row => JSON.parse(row.item) as OutboxItem);
  }

  async insertItem(item: OutboxItem): Promise<void> {
    await this.database.execute('INSERT INTO outbox_items (owner_id, id, item) VALUES (?, ?, ?)', [
      this.userId,
      item.id,
      JSON.stringify(item),
    ]);
  }

  async updateItem(item: OutboxItem): Promise<void> {
    await this.database.execute('UPDATE outbox_items SET item = ? WHERE id = ?', [
      JSON.stringify(item),
      item.id,
    ]);
  }

  async deleteItem(id: string): Promise<void> {
    await this.database.execute('DELETE FROM outbox_items WHERE id = ?', [id]);
  }
}
