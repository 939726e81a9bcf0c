export { findInstitution, importInstitutions } from './institutions.ts';
export { catalogueHandlers } from './routes.ts';
export { requireKnownTags } from './tags.ts';
