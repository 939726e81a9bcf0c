import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { IdParams, pageOf, PageQuery, Time, type Route } from '../route.ts';
import { paragraphs } from '../text.ts';
import { Person } from './profiles.ts';

export const Audience = z.enum(['network', 'public'], 'Choose who can see this.');
export type Audience = z.infer<typeof Audience>;

export const PostType = z.enum(['text'], 'Choose a kind of post.');
export type PostType = z.infer<typeof PostType>;

export const Post = z.object({
  id: z.string(),
  author: Person,
  type: PostType,
  text: z.string(),
  audience: Audience,
  media: z.array(z.never()),
  likeCount: z.number(),
  commentCount: z.number(),
  createdAt: Time,
});
export type Post = z.infer<typeof Post>;

export const NewPost = z.object({
  type: PostType,
  text: paragraphs('Your post', LIMITS.post),
  audience: Audience,
});
export type NewPost = z.infer<typeof NewPost>;

export const postRoutes = {
  createPost: {
    method: 'POST',
    path: '/posts',
    summary: 'Share a post',
    access: 'verified',
    body: NewPost,
    reply: Post,
    replayable: true,
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post',
    access: 'verified',
    params: IdParams,
    reply: Post,
  },
  listUserPosts: {
    method: 'GET',
    path: '/users/:id/posts',
    summary: "A student's posts, newest first",
    access: 'verified',
    params: IdParams,
    query: PageQuery,
    reply: pageOf(Post),
  },
  getNetworkFeed: {
    method: 'GET',
    path: '/feed/network',
    summary: "My posts and my connections' posts, newest first",
    access: 'verified',
    query: PageQuery,
    reply: pageOf(Post),
  },
} as const satisfies Record<string, Route>;
