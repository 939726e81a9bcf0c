import type { Recommendation } from '@coursemate/contract';
import { observable, runInAction } from 'mobx';
import type { KnownPerson, People } from './people';
import { PagedList, type List } from './shared/paged-list';
import type { Scope } from './shared/scope';

export type Match = Omit<Recommendation, 'user'> & { id: string; person: KnownPerson };

const MOST_MATCHES = 20;

/** The students who match me best. */
export class Discover {
  readonly list: List<Match>;
  private readonly dismissed = observable.set<string>();
  private readonly scope: Scope;

  constructor(scope: Scope, people: People) {
    this.scope = scope;
    this.list = new PagedList<Match, Recommendation>(scope, {
      fetch: () => scope.api.listRecommendations(),
      adopt: ({ user, ...match }, asOf) => ({
        ...match,
        id: user.id,
        // The server leaves out anyone with a request or a connection between us.
        person: people.adopt({ ...user, relation: 'none' }, asOf),
      }),
      belongs: ({ id, person }) =>
        !this.dismissed.has(id) && !person.gone && person.relation !== 'connected',
      cache: {
        key: 'people/matches',
        size: MOST_MATCHES,
        toData: ({ person, score, sharedTags }) => ({ user: person.summary, score, sharedTags }),
      },
    });
  }

  /** The card goes at once, and comes back if the server could not be told. */
  async dismiss(userId: string): Promise<void> {
    runInAction(() => this.dismissed.add(userId));
    try {
      await this.scope.api.dismissRecommendation({ params: { userId } });
    } catch (error) {
      runInAction(() => this.dismissed.delete(userId));
      throw error;
    }
  }
}
