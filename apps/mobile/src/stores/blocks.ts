import { PAGE_SIZE, type BlockedStudent } from '@coursemate/contract';
import { PagedList, type List } from './shared/paged-list';
import type { Scope } from './shared/scope';

/** The students whom I have blocked. `Visibility` takes a change to the rest of the app. */
export class Blocks {
  readonly list: List<BlockedStudent>;
  private readonly scope: Scope;
  private readonly refreshMe: () => Promise<void>;

  constructor(scope: Scope, refreshMe: () => Promise<void>) {
    this.scope = scope;
    this.refreshMe = refreshMe;
    this.list = new PagedList<BlockedStudent>(scope, {
      fetch: (cursor) => scope.api.listBlocks({ query: { cursor } }),
      adopt: (student) => student,
      cache: { key: 'people/blocked', size: PAGE_SIZE.people, toData: (student) => student },
    });
  }

  async block(userId: string): Promise<void> {
    await this.scope.api.block({ params: { userId } });
    await this.refreshMe();
  }

  async unblock(userId: string): Promise<void> {
    await this.scope.api.unblock({ params: { userId } });
    await this.refreshMe();
  }
}
