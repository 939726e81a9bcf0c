import type { Handlers } from '../../http/handlers.ts';
import { listNotifications, markRead } from './list.ts';
import { loadPushSettings, setPushToken, updatePushSettings } from './settings.ts';

export const notificationHandlers = {
  listNotifications: (context, { viewer, query }) =>
    listNotifications(context, viewer.id, query.cursor),
  markNotificationsRead: (context, { viewer, body }) => markRead(context, viewer.id, body.upToId),
  getPushSettings: (context, { viewer }) => loadPushSettings(context, viewer.id),
  updatePushSettings: (context, { viewer, body }) => updatePushSettings(context, viewer.id, body),
  setPushToken: (context, { viewer, body }) => setPushToken(context, viewer, body.token),
} satisfies Partial<Handlers>;
