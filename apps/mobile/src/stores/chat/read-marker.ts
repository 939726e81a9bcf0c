import { makeStore } from '../shared/make-store';
import type { Scope } from '../shared/scope';
import { SyncTask } from '../shared/sync-task';

/** How far I have read. It moves only forward, and is sent until the server has it. */
export class ReadMarker {
  seq = 0;
  confirmedSeq = 0;
  private readonly task: SyncTask;

  constructor(scope: Scope, id: string) {
    this.task = new SyncTask(scope, async () => {
      const { seq } = this;
      if (seq <= this.confirmedSeq) return;
      await scope.api.markRead({ params: { id }, body: { seq } });
      this.confirm(seq);
    });
    makeStore(this);
  }

  /** I read this far on this device. */
  advance(seq: number): void {
    this.seq = Math.max(this.seq, seq);
    this.send();
  }

  /** The server says that I read this far. */
  confirm(seq: number): void {
    this.seq = Math.max(this.seq, seq);
    this.confirmedSeq = Math.max(this.confirmedSeq, seq);
  }

  send(): void {
    if (this.seq > this.confirmedSeq) void this.task.run();
  }
}
