import type { Person, RelatedPerson, Relation } from '@coursemate/contract';
import type { VisibleUser } from '../../access/users.ts';

type Byline = Pick<VisibleUser, 'display_name' | 'school' | 'course_name' | 'level' | 'is_sample'>;

export function presentPerson(id: string, row: Byline): Person {
  return {
    id,
    displayName: row.display_name,
    school: row.school,
    courseName: row.course_name,
    level: row.level,
    isSample: row.is_sample,
  };
}

export function presentRelatedPerson(
  row: Byline & { id: string; relation: Relation },
): RelatedPerson {
  return { ...presentPerson(row.id, row), relation: row.relation };
}
