import type { MediaItem, Message } from '@coursemate/contract';
import type { Upload } from '../uploads/upload';
import type { Outgoing } from './outbox';

/** A message as a screen shows it, whether it is still in the outbox or not. */
export interface MessageRow {
  /** Stays the same as my message goes from sending to sent. */
  key: string;
  /** The server's, once sent. */
  id?: string;
  text: string;
  /** Null for a deleted user. */
  senderId: string | null;
  mine: boolean;
  hasPhoto: boolean;
  /** The photo once sent. */
  image?: MediaItem;
  /** The photo until then. */
  upload?: Upload;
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
  const { id, clientId, text, senderId, image, sentAt } = message;
  return (
    rows.get(message) ??
    remember(message, {
      key: clientId ?? id,
      id,
      text,
      senderId,
      mine: senderId === userId,
      hasPhoto: image !== undefined,
      image,
      sentAt,
      state: 'sent',
    })
  );
}

export function outgoingRow(entry: Outgoing, userId: string, upload?: Upload): MessageRow {
  const { clientId, text, photoKey, writtenAt, failure } = entry;
  return (
    rows.get(entry) ??
    remember(entry, {
      key: clientId,
      text,
      senderId: userId,
      mine: true,
      hasPhoto: photoKey !== undefined,
      upload,
      sentAt: writtenAt,
      state: failure === undefined ? 'sending' : 'failed',
      failure,
    })
  );
}
