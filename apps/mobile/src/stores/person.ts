import type { Person, Profile, Relation } from '@coursemate/contract';
import { compareShallow } from 'mobx';
import { failedWith, isGone } from './shared/failures';
import { makeStore } from './shared/make-store';
import { FROM_CACHE, now, type Moment } from './shared/moment';
import { Resource } from './shared/resource';
import type { Scope } from './shared/scope';

/** The one object for a student, so a changed name or relation shows everywhere at once. */
export class PersonModel {
  readonly id: string;
  /** Name, school, course and level. Undefined only after a link, until `profile` loads. */
  summary: Person | undefined = undefined;
  /** Undefined for someone seen only as an author, until `profile` loads. */
  relation: Relation | undefined = undefined;
  /** The server no longer shows this student. */
  gone = false;
  /** A change of relation is on its way. */
  busy = false;
  private summaryAsOf: Moment = -1;
  private relationAsOf: Moment = -1;
  /** Made on first use: most students in a list are never opened. */
  private readonly lazy: { profile?: Resource<Profile> } = {};
  private readonly scope: Scope;
  private readonly onRelation: (person: PersonModel) => void;

  constructor(scope: Scope, id: string, onRelation: (person: PersonModel) => void) {
    this.scope = scope;
    this.id = id;
    this.onRelation = onRelation;
    makeStore(this);
  }

  /** The rest of the profile. Read the name and the relation from this object instead. */
  get profile(): Resource<Profile> {
    return (this.lazy.profile ??= new Resource(this.scope, {
      cacheKey: `profile/${this.id}`,
      fetch: () => this.scope.api.getProfile({ params: { id: this.id } }),
      onValue: (profile, asOf) => this.update(profile, asOf),
      onGone: () => this.markGone(),
    }));
  }

  request(): Promise<void> {
    return this.change(this.scope.api.requestConnection({ body: { userId: this.id } }));
  }

  accept(): Promise<void> {
    return this.change(this.scope.api.acceptConnection({ params: { userId: this.id } }));
  }

  decline(): Promise<void> {
    return this.change(this.scope.api.declineConnection({ params: { userId: this.id } }));
  }

  /** Withdraws my request, or disconnects. */
  remove(): Promise<void> {
    return this.change(this.scope.api.removeConnection({ params: { userId: this.id } }));
  }

  update(data: Person & { relation?: Relation }, asOf: Moment): void {
    if (data.relation) this.setRelation(data.relation, asOf);
    if (asOf <= this.summaryAsOf) return;
    const { id, displayName, photoUrl, school, courseName, level, isSample } = data;
    const summary = { id, displayName, photoUrl, school, courseName, level, isSample };
    if (!compareShallow(summary, this.summary)) this.summary = summary;
    this.summaryAsOf = asOf;
    if (asOf !== FROM_CACHE) this.gone = false;
  }

  private setRelation(relation: Relation, asOf: Moment): void {
    if (asOf <= this.relationAsOf) return;
    this.relation = relation;
    this.relationAsOf = asOf;
  }

  private markGone(): void {
    this.gone = true;
    this.summaryAsOf = now();
  }

  private setBusy(busy: boolean): void {
    this.busy = busy;
  }

  private async change(call: Promise<{ relation: Relation }>): Promise<void> {
    this.setBusy(true);
    try {
      this.setRelation((await call).relation, now());
      this.onRelation(this);
    } catch (error) {
      // The other student got there first, so the button that was pressed is out of date.
      if (isGone(error) || failedWith(error, 409)) await this.profile.load();
      throw error;
    } finally {
      this.setBusy(false);
    }
  }
}
