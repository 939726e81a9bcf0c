import type { Message } from '@coursemate/contract';
import type { Outgoing } from './outbox';

/** A message as a screen shows it, whether it is still in the outbox or not. */
export interface MessageRow {
  /** Stays the same as my message goes from sending to sent. */
  key: string;
  text: string;
  mine: boolean;
  /** The server's time once sent, the phone's until then. */
  sentAt: string;
  state: 'sending' | 'sent' | 'failed';
  /** Why it failed, in words for the student. */
  failure?: string;
}

// Unchanged messages keep their row objects, so a list redraws only what is new.
const rows = new WeakMap<Message | Outgoing, MessageRow>();

function remember(source: Message | Outgoing, row: MessageRow): MessageRow {
  rows.set(source, row);
  return row;
}

export function sentRow(message: Message, userId: string): MessageRow {
  const { id, clientId, text, senderId, sentAt } = message;
  return (
    rows.get(message) ??
    remember(message, {
      key: clientId ?? id,
      text,
      mine: senderId === userId,
      sentAt,
      state: 'sent',
    })
  );
}

export function outgoingRow(entry: Outgoing): MessageRow {
  const { clientId, text, writtenAt, failure } = entry;
  const state = failure === undefined ? 'sending' : 'failed';
  return (
    rows.get(entry) ??
    remember(entry, { key: clientId, text, mine: true, sentAt: writtenAt, state, failure })
  );
}
