import type { Handlers } from '../../http/handlers.ts';
import { loadMe } from '../profiles/index.ts';
import { confirmSchoolEmail, loadSchoolCodeState, sendSchoolCode } from './commands.ts';

export const verificationHandlers = {
  getSchoolEmailCodeState: (context, { viewer }) => loadSchoolCodeState(context, viewer.id),
  sendSchoolEmailCode: (context, { viewer, body }) =>
    sendSchoolCode(context, viewer.id, body.email),
  async confirmSchoolEmail(context, { viewer, body }) {
    await confirmSchoolEmail(context, viewer.id, body.code);
    return loadMe(context, viewer.id);
  },
} satisfies Partial<Handlers>;
