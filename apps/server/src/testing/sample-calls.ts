import { randomUUID } from 'node:crypto';
import { routes, type Route, type RouteName, type Routes } from '@coursemate/contract';
import type { Call } from '@coursemate/contract/client';
import { PASSWORD, PROFILE, uniqueEmail } from './students.ts';

export interface Subjects {
  userId: string;
  postId: string;
  conversationId: string;
}

/** A well-formed call of every route. The sweeps fail until a new route has its row here. */
export function sampleCalls({ userId, postId, conversationId }: Subjects): {
  [Name in RouteName]: Call<Routes[Name]>;
} {
  const email = uniqueEmail();
  const user = { params: { id: userId } };
  const other = { params: { userId } };
  const conversation = { params: { id: conversationId } };
  return {
    health: {},
    getConfig: {},
    getOpenApi: {},
    signUp: { body: { email, password: PASSWORD, acceptedTerms: true, ageBand: '18+' } },
    signIn: { body: { email, password: PASSWORD } },
    refresh: { body: { refreshToken: 'token' } },
    signOut: { body: { refreshToken: 'token' } },
    requestPasswordReset: { body: { email } },
    resetPassword: { body: { token: 'token', password: PASSWORD } },
    changePassword: { body: { currentPassword: PASSWORD, newPassword: PASSWORD } },
    sendSignInEmailCode: { body: { email, password: PASSWORD } },
    confirmSignInEmail: { body: { code: '000000' } },
    searchInstitutions: { query: { q: 'unn' } },
    listProgrammes: {},
    getTags: {},
    getMe: {},
    updateMe: { body: PROFILE },
    getProfile: user,
    search: { query: { q: 'marked', type: 'people' } },
    getSchoolEmailCodeState: {},
    sendSchoolEmailCode: { body: { email } },
    confirmSchoolEmail: { body: { code: '000000' } },
    listConnections: { query: { relation: 'connected' } },
    requestConnection: { body: { userId } },
    acceptConnection: other,
    declineConnection: other,
    removeConnection: other,
    createPost: { body: { type: 'text', text: 'Hello', audience: 'network' } },
    getPost: { params: { id: postId } },
    listUserPosts: user,
    getNetworkFeed: {},
    listConversations: {},
    openConversation: { body: { userId } },
    getConversation: conversation,
    listMessages: conversation,
    listMessageChanges: { ...conversation, query: { since: 0 } },
    sendMessage: { ...conversation, body: { clientId: randomUUID(), text: 'Hello' } },
    markRead: { ...conversation, body: { seq: 0 } },
  };
}

export const ROUTE_ENTRIES = Object.entries<Route>(routes);

export const NOBODY: Subjects = {
  userId: randomUUID(),
  postId: randomUUID(),
  conversationId: randomUUID(),
};
