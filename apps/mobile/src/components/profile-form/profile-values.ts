import type { Me, ProfileFields } from '@coursemate/contract';

/** An account's profile as a form holds it: empty, never null, where nothing has been given. */
export function profileValues(me: Me): Partial<ProfileFields> {
  return {
    displayName: me.displayName ?? '',
    institutionId: me.institutionId ?? '',
    faculty: me.faculty ?? '',
    courseName: me.courseName ?? '',
    level: me.level ?? undefined,
    interests: me.interests,
    goals: me.goals,
    learningStyle: me.learningStyle ?? undefined,
    bio: me.bio,
  };
}
