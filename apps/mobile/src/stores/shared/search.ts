import { makeStore } from './make-store';
import type { List } from './paged-list';
import type { Scope } from './scope';

/** A search box and its results. Call `results.load()` for those of the empty query. */
export class Search<Item extends { id: string }> {
  query = '';
  /** Stays on the last query's results until the next have come, so nothing flickers. */
  results: List<Item>;
  /** Whether `results` is behind `query`. */
  searching = false;
  private readonly scope: Scope;
  private readonly listFor: (query: string) => List<Item>;
  private timer: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor(scope: Scope, listFor: (query: string) => List<Item>) {
    this.scope = scope;
    this.listFor = listFor;
    this.results = listFor('');
    makeStore(this);
  }

  setQuery(query: string): void {
    if (query === this.query) return;
    this.query = query;
    this.searching = true;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      const results = this.listFor(query.trim());
      void results.load().then(() => this.show(query, results));
    }, this.scope.platform.timing.typingPause);
  }

  private show(query: string, results: List<Item>): void {
    if (query !== this.query) return;
    this.results = results;
    this.searching = false;
  }
}
