export default /* sql */ `
create extension if not exists pg_trgm;

create table institutions (
  -- Looked up for every byline, and bytes compare faster than words.
  id text collate "C" primary key,
  name text not null,
  short_name text,
  aliases text[] not null,
  type text not null check (type in ('university', 'polytechnic', 'college')),
  category text not null,
  state text not null,
  email_domains text[] not null,
  unconfirmed_domains text[] not null,
  search_names text[] not null,
  search_text text not null
);

create table users (
  id uuid primary key,
  age_band text not null check (age_band in ('18+', '16-17')),
  display_name text,
  search_name text collate "C",
  institution_id text collate "C" references institutions,
  faculty text,
  course_name text,
  level text,
  interests text[] not null default '{}',
  goals text[] not null default '{}',
  learning_style text,
  bio text not null default '',
  photo_id uuid,
  -- For matching: a bit for each tag of the vocabulary, and the course's name folded.
  interest_bits bit(128),
  goal_bits bit(128),
  course_key text,
  visibility_rev integer not null default 0,
  verification_status text not null default 'unverified'
    check (verification_status in ('unverified', 'pending', 'verified', 'rejected')),
  is_sample boolean not null,
  created_at timestamptz not null,
  verified_at timestamptz,
  suspended_at timestamptz,
  deletion_requested_at timestamptz,
  profile_complete boolean not null generated always as (
    num_nulls(display_name, institution_id, faculty, course_name, level, learning_style) = 0
    and cardinality(interests) > 0 and cardinality(goals) > 0
  ) stored,
  is_active boolean not null generated always as (
    verification_status = 'verified' and suspended_at is null and deletion_requested_at is null
  ) stored,
  check (profile_complete or verification_status <> 'verified')
);
create index users_by_name on users using gin (search_name gin_trgm_ops);
-- Counts of connections and comments ask this of each student, and need no more.
create index active_users on users (id) where is_active;
create index users_by_institution on users (institution_id, search_name, id);

-- Apart from users, so that no query for a profile can select an address by mistake.
create table credentials (
  user_id uuid primary key references users on delete cascade,
  email text not null constraint one_account_per_email unique,
  email_confirmed boolean not null default false,
  password_hash text not null,
  school_email text,
  school_mailbox text constraint one_account_per_school_mailbox unique,
  sign_up_key text,
  terms_accepted_at timestamptz not null,
  guardian_consent_at timestamptz
);

create table sign_ins (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  generation integer not null default 0,
  created_at timestamptz not null,
  refreshed_at timestamptz not null
);
create index sign_ins_by_user on sign_ins (user_id);

create table password_resets (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  email text not null,
  expires_at timestamptz not null
);
create index password_resets_by_user on password_resets (user_id);

create table email_codes (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  purpose text not null check (purpose in ('school', 'sign-in')),
  email text not null,
  spent boolean not null default false,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index email_codes_by_user on email_codes (user_id);

create table code_attempts (
  user_id uuid not null references users on delete cascade,
  purpose text not null,
  misses integer not null,
  locked_until timestamptz,
  primary key (user_id, purpose)
);

create table connections (
  low_id uuid not null references users on delete cascade,
  high_id uuid not null references users on delete cascade,
  requester_id uuid not null,
  status text not null check (status in ('pending', 'accepted', 'declined')),
  requested_at timestamptz not null,
  accepted_at timestamptz,
  primary key (low_id, high_id) include (status),
  check (low_id < high_id and requester_id in (low_id, high_id))
);
create index connections_by_high on connections (high_id, low_id) include (status);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id, blocker_id);

-- Every file on disk belongs to a row of uploads or of media, so that a crash orphans none.
create table uploads (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  purpose text not null,
  file_name text not null,
  reserved_bytes integer not null,
  request_key text,
  created_at timestamptz not null
);
create index uploads_by_owner on uploads (owner_id);

create table media (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  purpose text not null check (purpose in ('post', 'avatar', 'message', 'resource', 'evidence')),
  kind text not null check (kind in ('image', 'video', 'document')),
  mime_type text not null,
  file_name text,
  size_bytes integer not null,
  width integer,
  height integer,
  duration_seconds real,
  placeholder text,
  preview_bytes integer,
  small_video_bytes integer,
  request_key text,
  created_at timestamptz not null,
  constraint one_file_per_request_key unique (owner_id, request_key)
);
alter table users add foreign key (photo_id) references media;
create index users_by_photo on users (photo_id) where photo_id is not null;

-- Hidden is reversible and leaves the item visible to its author; removed is final.
create type moderation as enum ('shown', 'hidden', 'removed');

create table groups (
  id uuid primary key,
  institution_id text not null references institutions,
  owner_id uuid references users on delete set null,
  name text not null,
  course_code text not null,
  description text not null,
  visibility text not null check (visibility in ('open', 'approval')),
  search_name text collate "C" not null,
  course_key text not null,
  created_at timestamptz not null
);
create index groups_by_institution on groups (institution_id, search_name, id);
create index groups_by_name on groups using gin (search_name gin_trgm_ops);
create index groups_by_course on groups using gin (course_key gin_trgm_ops);

-- A row outlives its membership, as "out", to remember a removal.
create table memberships (
  group_id uuid not null references groups on delete cascade,
  user_id uuid not null references users on delete cascade,
  status text not null check (status in ('requested', 'active', 'out')),
  role text not null check (role = 'member' or (role = 'admin' and status = 'active')),
  was_removed boolean not null default false,
  since timestamptz not null,
  primary key (group_id, user_id) include (status, role)
);
create index memberships_by_user on memberships (user_id, group_id) include (status);
create index memberships_in_order on memberships (group_id, status, role, since, user_id);

create table resources (
  id uuid primary key,
  group_id uuid not null references groups on delete cascade,
  uploader_id uuid not null references users on delete cascade,
  media_id uuid not null references media constraint one_resource_per_file unique,
  title text not null,
  moderation moderation not null default 'shown',
  created_at timestamptz not null
);
create index resources_by_group on resources (group_id, created_at, id);
create index resources_by_uploader on resources (uploader_id);

create table posts (
  id uuid primary key,
  position bigint generated always as identity,
  author_id uuid not null references users on delete cascade,
  type text not null check (type in ('text', 'media', 'poll', 'quiz')),
  text text not null,
  audience text not null check (audience in ('network', 'public', 'group')),
  group_id uuid references groups on delete cascade check ((group_id is not null) = (audience = 'group')),
  -- What a feed follows to reach this post: its group, or else its author.
  source_id uuid not null generated always as (coalesce(group_id, author_id)) stored,
  like_count integer not null default 0,
  comment_count integer not null default 0,
  vote_count integer not null default 0,
  moderation moderation not null default 'shown',
  created_at timestamptz not null
);
create unique index posts_by_position on posts (position) include (source_id);
create index posts_by_source on posts (source_id, position);
create index posts_by_author on posts (author_id);
create index posts_by_group on posts (group_id) where group_id is not null;

create index public_posts_by_time on posts (created_at) where audience = 'public';

create table post_media (
  post_id uuid not null references posts on delete cascade,
  index smallint not null,
  media_id uuid not null references media constraint one_post_per_file unique,
  alt text not null,
  primary key (post_id, index)
);

create table polls (
  post_id uuid primary key references posts on delete cascade,
  closes_at timestamptz not null
);

create table poll_options (
  id uuid primary key,
  post_id uuid not null references polls on delete cascade,
  index smallint not null,
  label text not null,
  votes integer not null default 0,
  unique (post_id, index)
);

-- An erased student's vote stays, as a nameless part of the total.
create table poll_votes (
  post_id uuid not null references polls on delete cascade,
  user_id uuid references users on delete set null,
  option_id uuid not null references poll_options on delete cascade,
  unique (user_id, post_id)
);
create index poll_votes_by_post on poll_votes (post_id);
create index poll_votes_by_option on poll_votes (option_id);

create table quiz_questions (
  post_id uuid not null references posts on delete cascade,
  index smallint not null,
  prompt text not null,
  options text[] not null,
  correct_index smallint not null check (correct_index between 0 and cardinality(options) - 1),
  explanation text,
  primary key (post_id, index)
);

create table quiz_attempts (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  answers integer[] not null,
  created_at timestamptz not null,
  primary key (post_id, user_id)
);
create index quiz_attempts_by_user on quiz_attempts (user_id);

create table likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (user_id, post_id)
);
create index likes_by_post on likes (post_id);

create table comments (
  id uuid primary key,
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users on delete cascade,
  text text not null,
  moderation moderation not null default 'shown',
  created_at timestamptz not null
);
create index comments_by_post on comments (post_id, created_at, id) include (author_id, moderation);
create index comments_by_author on comments (author_id);

-- Triggers keep the counters, so that they equal their rows whatever adds or deletes those.
create function count_rows() returns trigger language plpgsql as $$
begin
  execute format(
    'update %I t set %2$I = %2$I + $1 * tally.rows
     from (select %3$I as id, count(*) as rows from changed group by 1) tally where t.id = tally.id',
    variadic tg_argv
  ) using case tg_op when 'INSERT' then 1 else -1 end;
  return null;
end $$;
create trigger count_added after insert on likes referencing new table as changed
  execute function count_rows('posts', 'like_count', 'post_id');
create trigger count_deleted after delete on likes referencing old table as changed
  execute function count_rows('posts', 'like_count', 'post_id');
create trigger count_added after insert on comments referencing new table as changed
  execute function count_rows('posts', 'comment_count', 'post_id');
create trigger count_deleted after delete on comments referencing old table as changed
  execute function count_rows('posts', 'comment_count', 'post_id');
create trigger count_for_post after insert on poll_votes referencing new table as changed
  execute function count_rows('posts', 'vote_count', 'post_id');
create trigger count_for_option after insert on poll_votes referencing new table as changed
  execute function count_rows('poll_options', 'votes', 'option_id');

create table trending_rankings (
  id uuid primary key,
  ranked_at timestamptz not null,
  fresh_until timestamptz not null,
  positions bigint[] not null
);
create index trending_rankings_by_time on trending_rankings (ranked_at);
-- Read on every page, and near to random, so compressing it would cost more than it saves.
alter table trending_rankings alter positions set storage external;

-- Every message rewrites its conversation's row, so pages keep room for the new version.
create table conversations (
  id uuid primary key,
  kind text not null check (kind in ('direct', 'group')),
  group_id uuid references groups on delete cascade unique check ((group_id is not null) = (kind = 'group')),
  low_id uuid references users on delete set null,
  high_id uuid references users on delete set null,
  rev integer not null default 0,
  active_at timestamptz not null,
  unique (low_id, high_id),
  check (low_id < high_id)
) with (fillfactor = 70);
create index conversations_by_high on conversations (high_id);

create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations on delete cascade,
  seq integer not null,
  rev integer not null,
  sender_id uuid references users on delete set null,
  client_id uuid not null,
  media_id uuid references media,
  text text not null,
  moderation moderation not null default 'shown',
  sent_at timestamptz not null,
  -- Unread messages are counted from this index alone.
  unique (conversation_id, seq) include (sender_id, moderation),
  constraint one_message_per_client_id unique (sender_id, client_id)
);
-- A message starts with rev = seq, so only those changed since need a second index.
create index messages_changed on messages (conversation_id, rev) where rev > seq;

create index messages_by_media on messages (media_id) where media_id is not null;

create table read_markers (
  user_id uuid not null references users on delete cascade,
  conversation_id uuid not null references conversations on delete cascade,
  read_seq integer not null,
  primary key (user_id, conversation_id)
);

create index read_markers_by_conversation on read_markers (conversation_id);

create table dismissals (
  user_id uuid not null references users on delete cascade,
  candidate_id uuid not null references users on delete cascade,
  primary key (user_id, candidate_id)
);
create index dismissals_by_candidate on dismissals (candidate_id);

create table recommendations (
  user_id uuid not null references users on delete cascade,
  candidate_id uuid not null references users on delete cascade,
  score double precision not null,
  shared_tags text[] not null,
  -- The profile that this was worked out for, so that an edit outdates it.
  profile_key text not null,
  computed_at timestamptz not null,
  primary key (user_id, candidate_id)
);
create index recommendations_by_candidate on recommendations (candidate_id);

create table notifications (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  kind text not null,
  actor_id uuid not null references users on delete cascade,
  comment_id uuid references comments on delete cascade,
  group_id uuid references groups on delete cascade,
  is_read boolean not null default false,
  created_at timestamptz not null
);
create index notifications_by_user on notifications (user_id, created_at, id);
create index notifications_unread on notifications (user_id) where not is_read;
create index notifications_by_actor on notifications (actor_id, user_id);
create index notifications_by_comment on notifications (comment_id) where comment_id is not null;
create index notifications_by_group on notifications (group_id) where group_id is not null;

create table push_settings (
  user_id uuid primary key references users on delete cascade,
  messages boolean not null,
  connections boolean not null,
  groups boolean not null,
  comments boolean not null,
  previews boolean not null
);

create table push_tokens (
  sign_in_id uuid primary key references sign_ins on delete cascade,
  token text not null unique
);

create table push_receipts (
  ticket text primary key,
  token text not null references push_tokens (token) on delete cascade on update cascade,
  due_at timestamptz not null
);
create index push_receipts_by_token on push_receipts (token);

-- A conversation with messages after pushed_seq that nobody has been told about.
create table chat_pushes (
  conversation_id uuid primary key references conversations on delete cascade,
  pushed_seq integer not null,
  due_at timestamptz not null
);

create table request_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  fingerprint text not null,
  reply text,
  created_at timestamptz not null,
  primary key (user_id, key)
);

create table schedules (
  job text primary key,
  due_at timestamptz not null
);
`;
