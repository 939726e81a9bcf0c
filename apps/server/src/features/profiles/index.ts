export { lockAccount, updateProfile } from './commands.ts';
export { presentPerson, presentRelatedPerson } from './present.ts';
export { loadMe, PERSON_COLUMNS, requireRelation } from './queries.ts';
export { profileHandlers } from './routes.ts';
