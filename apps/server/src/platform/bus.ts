import { EventEmitter } from 'node:events';
import type { ServerEvent } from '@coursemate/contract';

export interface Delivery {
  userIds: string[];
  event: ServerEvent;
  exceptSocketId?: string;
}

/** What every process that holds sockets must hear about. Emit only after the commit. */
export class Bus extends EventEmitter<{
  deliver: [Delivery];
  signInEnded: [{ userId: string; signInId: string }];
}> {}
