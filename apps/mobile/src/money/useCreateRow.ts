import { useRef } from 'react';

import { isRetryableError } from '../api';
import { useSession, type Session } from '../session';

interface RowWriter<Values> {
  createRow: (session: Session, body: Values & { id: string }) => Promise<void>;
  deleteRow: (session: Session, id: string) => Promise<void>;
}

interface Submission {
  id: string;
  /** The JSON of every body that the server may have stored under `id`. */
  sentBodies: Set<string>;
}

/**
 * Returns the submit function of a form that adds one row without the outbox. It resolves with the
 * row's id. The server answers a repeated id with its first result, so if the user edits the form
 * after a lost response, that row is deleted and created again under a new id.
 */
export function useCreateRow<Values>({
  createRow,
  deleteRow,
}: RowWriter<Values>): (values: Values) => Promise<string> {
  const session = useSession();
  const submissionRef = useRef<Submission>(null);

  return async function submitRow(values) {
    submissionRef.current ??= { id: session.services.generateId(), sentBodies: new Set() };
    const { id, sentBodies } = submissionRef.current;
    const body = JSON.stringify(values);
    sentBodies.add(body);
    try {
      await createRow(session, { ...values, id });
    } catch (error) {
      if (!isRetryableError(error)) sentBodies.delete(body);
      throw error;
    }
    if (sentBodies.size === 1) return id;
    await deleteRow(session, id);
    submissionRef.current = null;
    return submitRow(values);
  };
}
