import type { Institution, Programme, Tags } from '@coursemate/contract';
import { PagedList } from './shared/paged-list';
import { Resource } from './shared/resource';
import type { Scope } from './shared/scope';
import { Search } from './shared/search';

/** The choices that a profile is made from. */
export class Catalogue {
  readonly tags: Resource<Tags>;
  readonly programmes: Resource<Programme[]>;
  private readonly scope: Scope;

  constructor(scope: Scope) {
    this.scope = scope;
    this.tags = new Resource(scope, { cacheKey: 'tags', fetch: () => scope.api.getTags() });
    this.programmes = new Resource(scope, {
      cacheKey: 'programmes',
      fetch: async () => (await scope.api.listProgrammes()).items,
    });
  }

  /** A new search, for one screen to keep. */
  searchInstitutions(): Search<Institution> {
    const { scope } = this;
    return new Search(
      scope,
      (q) =>
        new PagedList<Institution>(scope, {
          fetch: (cursor) => scope.api.searchInstitutions({ query: { q, cursor } }),
          adopt: (institution) => institution,
        }),
    );
  }
}
