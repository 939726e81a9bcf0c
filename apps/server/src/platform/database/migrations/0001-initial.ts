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

-- Hidden is reversible and leaves the item visible to its author; removed is final.
create type moderation as enum ('shown', 'hidden', 'removed');

create table posts (
  id uuid primary key,
  position bigint generated always as identity,
  author_id uuid not null references users on delete cascade,
  type text not null check (type in ('text')),
  text text not null,
  audience text not null check (audience in ('network', 'public')),
  like_count integer not null default 0,
  comment_count integer not null default 0,
  moderation moderation not null default 'shown',
  created_at timestamptz not null
);
create unique index posts_by_position on posts (position) include (author_id);
create index posts_by_author on posts (author_id, position);

-- Every message rewrites its conversation's row, so pages keep room for the new version.
create table conversations (
  id uuid primary key,
  kind text not null check (kind in ('direct')),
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
  text text not null,
  moderation moderation not null default 'shown',
  sent_at timestamptz not null,
  -- Unread messages are counted from this index alone.
  unique (conversation_id, seq) include (sender_id, moderation),
  constraint one_message_per_client_id unique (sender_id, client_id)
);
-- A message starts with rev = seq, so only those changed since need a second index.
create index messages_changed on messages (conversation_id, rev) where rev > seq;

create table read_markers (
  user_id uuid not null references users on delete cascade,
  conversation_id uuid not null references conversations on delete cascade,
  read_seq integer not null,
  primary key (user_id, conversation_id)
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
