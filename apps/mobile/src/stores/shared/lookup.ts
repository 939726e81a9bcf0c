import { isGone } from './failures';
import { makeStore } from './make-store';
import { now, type Moment } from './moment';
import type { Scope } from './scope';
import { SyncTask, type LoadStatus } from './sync-task';

/** Finds the model that a link names, which no list may have brought yet. */
export class Lookup<Model> {
  /** The server answered that there is no such thing. */
  isGone = false;
  private held: Model | undefined;
  private asOf = now();
  private readonly scope: Scope;
  private readonly task: SyncTask;

  constructor(
    scope: Scope,
    known: Model | undefined,
    fetch: () => Promise<Model>,
    restore?: () => Promise<Model | undefined>,
  ) {
    this.scope = scope;
    this.held = known;
    this.task = new SyncTask(scope, async () => {
      const asOf = now();
      if (restore && this.value === undefined) this.hold(await restore(), asOf);
      try {
        this.settle(await fetch(), asOf);
      } catch (error) {
        if (isGone(error)) this.settle(undefined, asOf);
        throw error;
      }
    });
    makeStore(this);
  }

  get value(): Model | undefined {
    return this.scope.visibility.outdates(this.asOf) ? undefined : this.held;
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

  private settle(model: Model | undefined, asOf: Moment): void {
    this.hold(model, asOf);
    this.isGone = model === undefined;
  }

  private hold(model: Model | undefined, asOf: Moment): void {
    this.held = model;
    this.asOf = asOf;
  }
}
