export { openDatabase as openLocalStore } from './open-database';
