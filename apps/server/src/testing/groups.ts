import type { GroupFields } from '@coursemate/contract';
import type { Student } from './students.ts';

/** An open group, unless `fields` say otherwise, that all of `members` are in. */
export async function groupOf(
  admin: Student,
  members: Student[] = [],
  fields: Partial<GroupFields> = {},
) {
  const body = {
    name: 'Data Structures',
    courseCode: 'COS 201',
    visibility: 'open',
    ...fields,
  } as const;
  const { id, conversationId = '' } = await admin.api.createGroup({ body });
  await Promise.all(members.map(({ api }) => api.joinGroup({ params: { id } })));
  await admin.api.acceptAllMembers({ params: { id } });
  return { id, conversationId };
}
