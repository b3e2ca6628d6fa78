import { ApiError, isRetryableError } from '../api';
import { Observable } from './observable';
import type { OutboxContext, OutboxItem, OutboxOperation } from './outboxItem';
import type { OutboxTable } from './outboxTable';

const MAX_INTERNAL_ERROR_COUNT = 5;
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

interface OutboxOptions {
  context: OutboxContext;
  operations: OutboxOperation<unknown>[];
  table: OutboxTable;
}

/** Sends durable writes one at a time, in order. A failed item does not block later items. */
export class Outbox extends Observable {
  private isClosed = false;
  private isDraining = false;
  private wasDrainRequested = false;
  private consecutiveFailureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  private constructor(
    private readonly options: OutboxOptions,
    private items: OutboxItem[]
  ) {
    super();
  }

  static async open(options: OutboxOptions): Promise<Outbox> {
    return new Outbox(options, await options.table.listItems());
  }

  readonly getItems = (): OutboxItem[] => this.items;

  /** True from an attempt that must be repeated until the server next answers. */
  readonly isWaiting = (): boolean => this.consecutiveFailureCount > 0;

  /** Resolves with the item's id once the item is in SQLite. */
  async enqueue<Payload>(operation: OutboxOperation<Payload>, payload: Payload): Promise<string> {
    const item: OutboxItem = {
      id: this.options.context.services.generateId(),
      type: operation.type,
      payload,
      createdAt: new Date().toISOString(),
      status: 'queued',
      error: null,
      internalErrorCount: 0,
    };
    await this.options.table.insertItem(item);
    this.setItems([...this.items, item]);
    void this.drain();
    return item.id;
  }

  /**
   * Enqueues for a form that stays open until the outcome is known. A refusal is thrown and
   * leaves no item, because the form still holds the input.
   */
  async submit<Payload>(
    operation: OutboxOperation<Payload>,
    payload: Payload
  ): Promise<'sent' | 'queued'> {
    const item = await this.waitForAttempt(await this.enqueue(operation, payload));
    if (!item) return 'sent';
    if (item.status === 'queued') return 'queued';
    await this.discard(item.id);
    throw item.error
      ? new ApiError(item.error.status, item.error)
      : new Error(`Outbox operation ${item.type} failed before the server answered`);
  }

  async retry(id: string): Promise<void> {
    await this.updateItem(id, { status: 'queued', error: null, internalErrorCount: 0 });
    void this.drain();
  }

  async discard(id: string): Promise<void> {
    await this.options.table.deleteItem(id);
    this.removeItem(id);
  }

  /** Sends the queued items now. Called at launch, on reconnect and on foreground. */
  async drain(): Promise<void> {
    this.wasDrainRequested = true;
    if (this.isDraining) return;
    this.isDraining = true;
    clearTimeout(this.retryTimer);
    try {
      for (let item = this.findNextItem(); item; item = this.findNextItem()) {
        this.wasDrainRequested = false;
        const retryAfterMs = await this.sendItem(item);
        if (retryAfterMs !== null) return this.scheduleRetry(retryAfterMs);
      }
    } finally {
      this.isDraining = false;
    }
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  private findNextItem(): OutboxItem | undefined {
    return this.isClosed ? undefined : this.items.find(item => item.status === 'queued');
  }

  /** Returns the minimum delay before a retry in ms, or null if the item is no longer queued. */
  private async sendItem(item: OutboxItem): Promise<number | null> {
    try {
      const operation = this.options.operations.find(({ type }) => type === item.type);
      if (!operation) throw new Error(`No outbox operation is registered for type ${item.type}`);
      await operation.send(item.payload, this.options.context);
    } catch (error) {
      return this.recordFailure(item, error);
    }
    this.consecutiveFailureCount = 0;
    // A row that cannot be deleted is sent again after a relaunch, and `send` is idempotent.
    await this.discard(item.id).catch(() => this.removeItem(item.id));
    return null;
  }

  private async recordFailure(item: OutboxItem, error: unknown): Promise<number | null> {
    const apiError = error instanceof ApiError ? error : null;
    const internalErrorCount = item.internalErrorCount + (apiError?.status === 500 ? 1 : 0);
    if (isRetryableError(error) && internalErrorCount < MAX_INTERNAL_ERROR_COUNT) {
      this.consecutiveFailureCount += 1;
      await this.updateItem(item.id, { internalErrorCount });
      return (apiError?.retryAfterSeconds ?? 0) * 1_000;
    }
    this.consecutiveFailureCount = 0;
    await this.updateItem(item.id, {
      status: 'failed',
      error: apiError && { ...apiError.body, status: apiError.status },
    });
    return null;
  }

  private scheduleRetry(retryAfterMs: number): void {
    if (this.isClosed) return;
    // A reconnection during the failed attempt makes the backoff obsolete.
    const exponent = this.wasDrainRequested ? 0 : this.consecutiveFailureCount - 1;
    const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** exponent, MAX_RETRY_DELAY_MS);
    const delayMs = Math.max(retryAfterMs, backoffMs);
    this.retryTimer = setTimeout(() => void this.drain(), delayMs);
  }

  /** Resolves when the item has been sent (undefined), has failed, or has to wait. */
  private waitForAttempt(id: string): Promise<OutboxItem | undefined> {
    return new Promise(resolve => {
      const unsubscribe = this.subscribe(() => {
        const item = this.items.find(candidate => candidate.id === id);
        if (item?.status === 'queued' && !this.isWaiting()) return;
        unsubscribe();
        resolve(item);
      });
    });
  }

  private async updateItem(id: string, changes: Partial<OutboxItem>): Promise<void> {
    const current = this.items.find(item => item.id === id);
    // If the update fails, the row keeps its payload and its previous status.
    if (current) {
      await this.options.table.updateItem({ ...current, ...changes }).catch(() => undefined);
    }
    this.setItems(this.items.map(item => (item.id === id ? { ...item, ...changes } : item)));
  }

  private removeItem(id: string): void {
    this.setItems(this.items.filter(item => item.id !== id));
  }

  private setItems(items: OutboxItem[]): void {
    this.items = items;
    this.notifyListeners();
  }
}
