import type { NewPost } from '@coursemate/contract';
import { v7 as uuidv7 } from 'uuid';
import type { Context } from '../../platform/context.ts';

export async function createPost({ db, clock }: Context, authorId: string, post: NewPost) {
  const id = uuidv7();
  const { type, text, audience } = post;
  await db
    .insertInto('posts')
    .values({ id, author_id: authorId, type, text, audience, created_at: clock.now() })
    .execute();
  return id;
}
