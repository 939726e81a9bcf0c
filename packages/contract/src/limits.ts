/** Lengths count graphemes (see `countGraphemes`). */
export const LIMITS = {
  displayName: { min: 2, max: 50 },
  faculty: { min: 2, max: 100 },
  courseName: { min: 2, max: 100 },
  bio: { min: 0, max: 300 },
  password: { min: 8, max: 128 },
  post: { min: 1, max: 2000 },
  message: { min: 1, max: 4000 },
  search: { min: 0, max: 100 },
  interests: { min: 3, max: 10 },
  goals: { min: 1, max: 5 },
} as const;

export interface Range {
  min: number;
  max: number;
}

export const MAX_BODY_BYTES = 1024 * 1024;
export const MAX_FRAME_BYTES = 256 * 1024;

export const EMAIL_CODE = {
  digits: 6,
  lifeMinutes: 15,
  attempts: 5,
  lockMinutes: 60,
  sendsPerHour: 5,
} as const;

export const PASSWORD_RESET_MINUTES = 10;

export const CONNECTION_REQUESTS = { maxWaiting: 30, lifeDays: 30 } as const;

export const PAGE_SIZE = { posts: 20, people: 30, messages: 50, conversations: 100 } as const;
