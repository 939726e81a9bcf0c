import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY, earlier, HOUR, MINUTE } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import type { Job } from '../../platform/job-queue.ts';

const TRENDING_AGE = 7 * DAY;
const MAX_RANKING_AGE = MINUTE;
const MAX_FRESH_MS = 45_000;

/** How long a student can keep scrolling one ranking. */
const RANKING_LIFE = 2 * HOUR;

/**
 * Freezes the order of the week's public posts, for every viewer. A short ranking is cheap to make
 * again, so it stays fresh for less time: 10 ms for each post, from 1 second up to 45.
 */
async function rank({ db, clock }: Context): Promise<string> {
  const id = randomUUID();
  const now = clock.now();
  await sql`
    insert into trending_rankings (id, ranked_at, fresh_until, positions)
    select ${id}, ${now},
      ${now}::timestamptz + least(${sql.lit(MAX_FRESH_MS)}, greatest(1000, count(*) * 10)) * interval '1 millisecond',
      coalesce(array_agg(position order by score desc, created_at desc, position desc), '{}')
    from (
      select position, created_at, (like_count + 2 * comment_count + vote_count) / power(
        greatest(0, date_part('epoch', ${now}::timestamptz - created_at)) / 3600 + 2, 1.5
      ) as score
      from posts
      where audience = 'public' and created_at > ${earlier(now, TRENDING_AGE)}
    ) scored
  `.execute(db);
  return id;
}

export class Rankings {
  readonly #context: Context;
  #ranking: Promise<string> | undefined;

  constructor(context: Context) {
    this.#context = context;
  }

  /** The id of a ranking at most a minute old. */
  async current(): Promise<string> {
    const { db, clock, logger } = this.#context;
    const now = clock.now();
    const latest = await db
      .selectFrom('trending_rankings')
      .select(['id', 'ranked_at', 'fresh_until'])
      .where('ranked_at', '>', earlier(now, MAX_RANKING_AGE))
      .where('ranked_at', '<=', now)
      .orderBy('ranked_at', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (latest && latest.fresh_until > now) return latest.id;

    this.#ranking ??= rank(this.#context).finally(() => (this.#ranking = undefined));
    // Nobody waits for a long ranking while the last one will still do.
    const isLong =
      latest && latest.fresh_until.getTime() - latest.ranked_at.getTime() >= MAX_FRESH_MS;
    if (!isLong) return this.#ranking;
    this.#ranking.catch((err: unknown) => logger.error({ err }, 'Trending could not be ranked'));
    return latest.id;
  }
}

const forgetOldRankings: Job = {
  name: 'forget-old-rankings',
  every: 10 * MINUTE,
  async run({ db, clock }) {
    await db
      .deleteFrom('trending_rankings')
      .where('ranked_at', '<', earlier(clock.now(), RANKING_LIFE))
      .execute();
  },
};

export const feedJobs = [forgetOldRankings];
