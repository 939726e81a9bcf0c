import programmes from '../../../data/programmes.json' with { type: 'json' };
import type { Handlers } from '../../http/handlers.ts';
import { searchInstitutions } from './institutions.ts';
import { TAGS } from './tags.ts';

export const catalogueHandlers = {
  searchInstitutions: (context, { query }) => searchInstitutions(context, query.q, query.cursor),
  listProgrammes: () => ({ items: programmes, nextCursor: null }),
  getTags: () => TAGS,
} satisfies Partial<Handlers>;
