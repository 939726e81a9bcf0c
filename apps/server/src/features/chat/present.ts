import type { Message } from '@coursemate/contract';
import type { VisibleMessage } from '../../access/chat.ts';
import { presentMedia } from '../media/index.ts';

export type MessageRow = Omit<VisibleMessage, 'conversation_id' | 'moderation' | 'media_id'>;

/** Only the sender has an outbox to match a `clientId` against, so others are spared its bytes. */
export function presentMessage(row: MessageRow, viewerId: string): Message {
  const image = row.image ? presentMedia(row.image) : undefined;
  return {
    id: row.id,
    seq: row.seq,
    rev: row.rev,
    senderId: row.sender_id,
    clientId: row.sender_id === viewerId ? row.client_id : undefined,
    text: row.text,
    imageUrl: image?.url,
    image,
    sentAt: row.sent_at.toISOString(),
  };
}
