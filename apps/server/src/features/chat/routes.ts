import type { Handlers } from '../../http/handlers.ts';
import type { FrameHandlers } from '../../http/socket-frames.ts';
import type { Context } from '../../platform/context.ts';
import { markRead, openConversation } from './commands.ts';
import { listConversations, requireConversation } from './conversations.ts';
import { listChanges, listMessages } from './history.ts';
import { deleteMessage, relayTyping } from './live.ts';
import { MessageSender } from './sender.ts';

export function createChat(serverContext: Context) {
  const sender = new MessageSender(serverContext);

  const handlers = {
    listConversations: (context, { viewer, query }) =>
      listConversations(context, viewer.id, query.cursor),
    openConversation: async (context, { viewer, body }) =>
      requireConversation(
        context,
        viewer.id,
        await openConversation(context, viewer.id, body.userId),
      ),
    getConversation: (context, { viewer, params }) =>
      requireConversation(context, viewer.id, params.id),
    listMessages: (context, { viewer, params, query }) =>
      listMessages(context, viewer.id, params.id, query.cursor),
    listMessageChanges: (context, { viewer, params, query }) =>
      listChanges(context, viewer.id, params.id, query.since),
    sendMessage: (_context, { viewer, params, body }) =>
      sender.send({ ...body, senderId: viewer.id, conversationId: params.id }),
    deleteMessage: (context, { viewer, params }) =>
      deleteMessage(context, viewer.id, params.id, params.messageId),
    markRead: (context, { viewer, params, body }) =>
      markRead(context, viewer.id, params.id, body.seq),
  } satisfies Partial<Handlers>;

  const frameHandlers: FrameHandlers = {
    async send(socket, { conversationId, clientId, text, mediaId }) {
      await sender.send(
        { senderId: socket.viewer.id, conversationId, clientId, text, mediaId },
        socket,
      );
    },
    typing: (socket, conversationId) =>
      relayTyping(serverContext, socket.viewer.id, conversationId),
  };

  return { handlers, frameHandlers };
}
