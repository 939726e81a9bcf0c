import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { Id, IdParams, pageOf, PageQuery, Time, type Route } from '../route.ts';
import { isBlank, paragraphs } from '../text.ts';
import { MediaItem } from './media.ts';
import { Person } from './profiles.ts';

export const Message = z.object({
  id: z.string(),
  seq: z.number().describe('Fixes the order within the conversation'),
  rev: z.number().describe("The conversation's counter when this message last changed"),
  senderId: z.string().nullable().describe('Null for a deleted user'),
  clientId: z.string().optional().describe('Only on my own messages'),
  text: z.string(),
  imageUrl: z.string().optional(),
  image: MediaItem.optional(),
  sentAt: Time,
});
export type Message = z.infer<typeof Message>;

export const Conversation = z.object({
  id: z.string(),
  kind: z.enum(['direct', 'group']),
  peer: Person.nullable().describe('Null in a group, or when the other student is no longer here'),
  groupId: z.string().optional(),
  groupName: z.string().optional(),
  lastMessage: Message.nullable(),
  lastSender: Person.optional().describe('In a group'),
  unreadCount: z.number(),
  readSeq: z.number().describe('My read marker'),
  rev: z.number().describe('The counter, which rises by one with every change'),
  canSend: z.boolean(),
});
export type Conversation = z.infer<typeof Conversation>;

export const MessageText = paragraphs('Your message', LIMITS.message);

export const NewMessage = z
  .object({
    clientId: z.guid('clientId must be a UUID.'),
    text: paragraphs('Your message', { ...LIMITS.message, min: 0 }).default(''),
    mediaId: Id.optional().describe('A photo of mine, uploaded with the purpose message'),
  })
  .refine(({ text, mediaId }) => mediaId !== undefined || !isBlank(text), {
    path: ['text'],
    error: 'Your message cannot be empty.',
  });
export type NewMessage = z.infer<typeof NewMessage>;

const Senders = z
  .array(Person)
  .describe('In a group, those who wrote these messages and are still here');

export const MessageChanges = z.object({
  messages: z.array(Message),
  senders: Senders,
  removedIds: z.array(z.string()),
  rev: z.number().describe('These changes bring the conversation to this counter'),
  hasMore: z.boolean(),
});
export type MessageChanges = z.infer<typeof MessageChanges>;

export const chatRoutes = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'My conversations, the most recently active first',
    access: 'verified',
    query: PageQuery,
    reply: pageOf(Conversation),
  },
  openConversation: {
    method: 'POST',
    path: '/conversations',
    summary: 'The direct conversation with a connection, created if need be',
    access: 'verified',
    body: z.object({ userId: Id }),
    reply: Conversation,
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One conversation',
    access: 'verified',
    params: IdParams,
    reply: Conversation,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'History, newest first. `rev` is the counter from which to catch up afterwards',
    access: 'verified',
    params: IdParams,
    query: PageQuery,
    reply: pageOf(Message).extend({ rev: z.number(), senders: Senders }),
  },
  listMessageChanges: {
    method: 'GET',
    path: '/conversations/:id/changes',
    summary: 'What changed after a value of the counter, oldest change first',
    access: 'verified',
    params: IdParams,
    query: z.object({ since: z.coerce.number<number>().pipe(z.int32().min(0)) }),
    reply: MessageChanges,
  },
  sendMessage: {
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: 'Send a message. A repeated clientId returns the first message',
    access: 'verified',
    params: IdParams,
    body: NewMessage,
    reply: Message,
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/conversations/:id/messages/:messageId',
    summary: 'Delete my message, for everyone',
    access: 'verified',
    params: IdParams.extend({ messageId: Id }),
  },
  markRead: {
    method: 'PUT',
    path: '/conversations/:id/read',
    summary: 'Move my read marker forward to a message',
    access: 'verified',
    params: IdParams,
    body: z.object({ seq: z.int32().min(0) }),
  },
} as const satisfies Record<string, Route>;
