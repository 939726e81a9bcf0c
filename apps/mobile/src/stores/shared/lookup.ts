import { runInAction } from 'mobx';
import { isGone } from './failures';
import { makeStore } from './make-store';
import type { Scope } from './scope';
import { SyncTask, type LoadStatus } from './sync-task';

/** Finds the model that a link names, which no list may have brought yet. */
export class Lookup<Model> {
  value: Model | undefined;
  private readonly task: SyncTask;

  constructor(
    scope: Scope,
    known: Model | undefined,
    fetch: () => Promise<Model>,
    restore?: () => Promise<Model | undefined>,
  ) {
    this.value = known;
    this.task = new SyncTask(scope, async () => {
      if (restore && this.value === undefined) {
        const cached = await restore();
        runInAction(() => (this.value = cached));
      }
      try {
        const found = await fetch();
        runInAction(() => (this.value = found));
      } catch (error) {
        if (isGone(error)) runInAction(() => (this.value = undefined));
        throw error;
      }
    });
    makeStore(this);
  }

  get status(): LoadStatus {
    return this.task.status(this.value !== undefined);
  }

  get error(): string | undefined {
    return this.task.error;
  }

  /** Call when a screen shows it, and to retry. Never rejects. */
  load(): Promise<void> {
    return this.task.run();
  }
}
