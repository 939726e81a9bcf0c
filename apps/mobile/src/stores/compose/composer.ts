import { LIMITS, NewPost, TOO_MUCH_MEDIA } from '@coursemate/contract';
import { ApiError } from '@coursemate/contract/client';
import { runInAction } from 'mobx';
import type { Drafts } from '../drafts';
import type { Posts } from '../posts';
import { failedWith, refusesField } from '../shared/failures';
import { makeStore } from '../shared/make-store';
import type { Scope } from '../shared/scope';
import { Tray } from '../uploads/tray';
import { BLANK_DRAFT, hasWords, toNewPost, type PostDraft } from './post-draft';

const ALREADY_POSTED =
  'Your earlier try went through, so this is already in your feed. You can discard the draft.';
const SWEPT = 'This draft waited a while, so its files are going up again. Post when they finish.';

/** The post that a student is writing. */
export class Composer {
  readonly tray: Tray;
  isPosting = false;
  /** The path of the first wrong field, until the screen has taken the student to it. */
  wanted: string | undefined = undefined;
  private showsProblems = false;
  private readonly drafts: Drafts;
  private readonly posts: Posts;

  constructor(scope: Scope, drafts: Drafts, posts: Posts) {
    this.drafts = drafts;
    this.posts = posts;
    this.tray = new Tray(scope, drafts, {
      name: 'post',
      purpose: 'post',
      most: LIMITS.postMedia.max,
      whenFull: TOO_MUCH_MEDIA,
    });
    makeStore(this);
  }

  get draft(): PostDraft {
    return { ...BLANK_DRAFT, ...this.drafts.post.value };
  }

  /** Whether any kind holds something that discarding would lose. */
  get hasContent(): boolean {
    const { draft, tray } = this;
    return tray.items.length > 0 || hasWords(draft, 'poll') || hasWords(draft, 'quiz');
  }

  get awaitsUploads(): boolean {
    return this.draft.kind === 'text' && !this.tray.isReady;
  }

  get canPost(): boolean {
    const { draft, tray } = this;
    const hasMedia = draft.kind === 'text' && tray.items.length > 0;
    return !this.awaitsUploads && (hasMedia || hasWords(draft, draft.kind));
  }

  /** By path, such as `poll.options.2`. Empty until the student has tried to post. */
  get problems(): Map<string, string> {
    const problems = new Map<string, string>();
    const issues = this.showsProblems ? NewPost.safeParse(this.body).error?.issues : undefined;
    for (const { path, message } of issues ?? []) {
      if (!problems.has(path.join('.'))) problems.set(path.join('.'), message);
    }
    return problems;
  }

  private get body(): NewPost {
    const altTexts = this.tray.items.map(({ record }) => record.alt ?? '');
    return toNewPost(this.draft, this.tray.mediaIds, altTexts);
  }

  edit(change: Partial<PostDraft>): void {
    if (this.isPosting) return;
    if (change.kind) this.showsProblems = false;
    this.wanted = undefined;
    this.drafts.post.set({ ...this.draft, ...change });
  }

  arrived(): void {
    this.wanted = undefined;
  }

  /** Resolves to whether it was posted. If not, or if it rejects, the draft is as it was. */
  async post(): Promise<boolean> {
    if (this.isPosting || !this.canPost) return false;
    this.showsProblems = true;
    [this.wanted] = this.problems.keys();
    if (this.wanted !== undefined) return false;
    this.showsProblems = false;
    this.isPosting = true;
    try {
      await this.posts.create(NewPost.parse(this.body));
      this.discard();
      return true;
    } catch (error) {
      if (!refusesField(error, 'mediaIds')) throw error;
      if (failedWith(error, 409)) {
        // An earlier try went through, and its reply was lost.
        this.posts.feed.invalidate();
        throw new ApiError(409, { code: 'already_posted', message: ALREADY_POSTED });
      }
      for (const upload of this.tray.items) upload.retry();
      throw new ApiError(400, { code: 'media_swept', message: SWEPT });
    } finally {
      runInAction(() => (this.isPosting = false));
    }
  }

  discard(): void {
    this.showsProblems = false;
    this.drafts.post.clear();
    this.tray.clear();
  }
}
