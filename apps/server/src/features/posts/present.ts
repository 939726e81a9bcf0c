import { PAGE_SIZE, type Page, type Post } from '@coursemate/contract';
import * as z from 'zod';
import type { VisiblePost } from '../../access/posts.ts';
import { keyset } from '../../platform/paging.ts';
import { presentPerson } from '../profiles/index.ts';

/** Posts page by `position`, the order in which they were made. */
export const postPages = keyset(z.int().min(0), PAGE_SIZE.posts);

/** Where a first page begins. */
export const NO_POSITION_YET = Number.MAX_SAFE_INTEGER;

export function presentPost(row: VisiblePost): Post {
  return {
    id: row.id,
    author: presentPerson(row.author_id, row),
    type: row.type,
    text: row.text,
    audience: row.audience,
    media: [],
    likeCount: row.like_count,
    commentCount: row.comment_count,
    createdAt: row.created_at.toISOString(),
  };
}

export function presentPostPage(rows: VisiblePost[]): Page<Post> {
  return postPages.page(rows, (row) => row.position, presentPost);
}
