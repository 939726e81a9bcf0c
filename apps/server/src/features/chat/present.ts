import type { Message } from '@coursemate/contract';
import type { Row } from '../../platform/database/tables.ts';

export type MessageRow = Omit<Row<'messages'>, 'conversation_id' | 'moderation'>;

/** Only the sender has an outbox to match a `clientId` against, so others are spared its bytes. */
export function presentMessage(row: MessageRow, viewerId: string): Message {
  return {
    id: row.id,
    seq: row.seq,
    rev: row.rev,
    senderId: row.sender_id,
    clientId: row.sender_id === viewerId ? row.client_id : undefined,
    text: row.text,
    sentAt: row.sent_at.toISOString(),
  };
}
