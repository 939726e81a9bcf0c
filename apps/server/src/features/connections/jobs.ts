import { requestCutoff } from '../../access/connections.ts';
import { DAY } from '../../platform/clock.ts';
import type { Job } from '../../platform/job-queue.ts';

const forgetLapsedRequests: Job = {
  name: 'forget-lapsed-requests',
  every: DAY,
  async run({ db, clock }) {
    await db
      .deleteFrom('connections')
      .where('status', '<>', 'accepted')
      .where('requested_at', '<=', requestCutoff(clock.now()))
      .execute();
  },
};

export const connectionJobs = [forgetLapsedRequests];
