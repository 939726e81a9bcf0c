import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { pageOf, PageQuery, type Route } from '../route.ts';
import { line } from '../text.ts';

export const InstitutionType = z.enum(['university', 'polytechnic', 'college']);
export type InstitutionType = z.infer<typeof InstitutionType>;

export const Institution = z.object({
  id: z.string(),
  name: z.string(),
  shortName: z.string().nullable(),
  type: InstitutionType,
  state: z.string(),
  emailDomains: z.array(z.string()),
});
export type Institution = z.infer<typeof Institution>;

export const Programme = z.object({ faculty: z.string(), courses: z.array(z.string()) });
export type Programme = z.infer<typeof Programme>;

export const Tags = z.object({ interests: z.array(z.string()), goals: z.array(z.string()) });
export type Tags = z.infer<typeof Tags>;

export const SearchText = line('Your search', LIMITS.search);

export const catalogueRoutes = {
  searchInstitutions: {
    method: 'GET',
    path: '/institutions',
    summary: 'Find an institution by name, acronym, old name or state',
    access: 'public',
    query: PageQuery.extend({ q: SearchText.default('') }),
    reply: pageOf(Institution),
  },
  listProgrammes: {
    method: 'GET',
    path: '/programmes',
    summary: 'Suggested faculties and their courses; a profile may name others',
    access: 'signedIn',
    reply: pageOf(Programme),
  },
  getTags: {
    method: 'GET',
    path: '/tags',
    summary: 'The interests and goals that a profile may hold',
    access: 'signedIn',
    reply: Tags,
  },
} as const satisfies Record<string, Route>;
