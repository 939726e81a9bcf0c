import { makeAutoObservable } from 'mobx';

/**
 * Fields are observed by reference, so replies from the server stay plain and cheap. A store must
 * have no `#private` fields: Babel turns them into properties that MobX cannot redefine.
 */
export function makeStore(store: object): void {
  makeAutoObservable(store, undefined, { deep: false, autoBind: true });
}
