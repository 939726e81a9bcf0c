import { makeAutoObservable } from 'mobx';

/** Fields are observed by reference, so replies from the server stay plain and cheap. */
export function makeStore(store: object): void {
  makeAutoObservable(store, undefined, { deep: false, autoBind: true });
}
