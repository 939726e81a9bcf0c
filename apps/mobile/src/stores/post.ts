import type { Post } from '@coursemate/contract';
import type { KnownPerson } from './people';
import { makeStore } from './shared/make-store';
import { FROM_CACHE, type Moment } from './shared/moment';

/** The one object for a post, whichever lists it is in. */
export class PostModel {
  readonly id: string;
  readonly author: KnownPerson;
  /** Text, audience and time. Read the author from `author`, which stays up to date. */
  data: Omit<Post, 'author'>;
  /** The server no longer shows it. */
  gone = false;
  private asOf = FROM_CACHE;

  constructor(data: Post, author: KnownPerson) {
    this.id = data.id;
    this.author = author;
    this.data = data;
    makeStore(this);
  }

  update(data: Post, asOf: Moment): void {
    if (asOf <= this.asOf) return;
    this.asOf = asOf;
    this.data = data;
    this.gone = false;
  }

  markGone(asOf: Moment): void {
    if (asOf <= this.asOf) return;
    this.asOf = asOf;
    this.gone = true;
  }
}
