import type { Person, RelatedPerson, Relation } from '@coursemate/contract';
import type { Byline } from '../../access/users.ts';
import { mediaUrl } from '../media/index.ts';

export function photoUrlOf({ photo_id }: Pick<Byline, 'photo_id'>): string | undefined {
  return photo_id ? mediaUrl(photo_id, 'preview') : undefined;
}

export function presentPerson(id: string, row: Byline): Person {
  return {
    id,
    displayName: row.display_name,
    photoUrl: photoUrlOf(row),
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
