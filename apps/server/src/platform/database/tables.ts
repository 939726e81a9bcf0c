import type {
  AgeBand,
  Audience,
  GroupRole,
  GroupVisibility,
  InstitutionType,
  LearningStyle,
  Level,
  MediaKind,
  MediaPurpose,
  NotificationKind,
  PostType,
  PushSettings,
  VerificationStatus,
} from '@coursemate/contract';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

type Moderation = Generated<'shown' | 'hidden' | 'removed'>;

export type CodePurpose = 'school' | 'sign-in';

export interface Tables {
  institutions: {
    id: string;
    name: string;
    short_name: string | null;
    aliases: string[];
    type: InstitutionType;
    category: string;
    state: string;
    email_domains: string[];
    unconfirmed_domains: string[];
    search_names: string[];
    search_text: string;
  };
  users: {
    id: string;
    age_band: AgeBand;
    display_name: string | null;
    search_name: string | null;
    institution_id: string | null;
    faculty: string | null;
    course_name: string | null;
    level: Level | null;
    interests: Generated<string[]>;
    goals: Generated<string[]>;
    learning_style: LearningStyle | null;
    bio: Generated<string>;
    photo_id: string | null;
    interest_bits: string | null;
    goal_bits: string | null;
    course_key: string | null;
    visibility_rev: Generated<number>;
    verification_status: Generated<VerificationStatus>;
    is_sample: boolean;
    created_at: Date;
    verified_at: Date | null;
    suspended_at: Date | null;
    deletion_requested_at: Date | null;
    profile_complete: GeneratedAlways<boolean>;
    is_active: GeneratedAlways<boolean>;
  };
  credentials: {
    user_id: string;
    email: string;
    email_confirmed: Generated<boolean>;
    password_hash: string;
    school_email: string | null;
    school_mailbox: string | null;
    sign_up_key: string | null;
    terms_accepted_at: Date;
    guardian_consent_at: Date | null;
  };
  sign_ins: {
    id: string;
    user_id: string;
    generation: Generated<number>;
    created_at: Date;
    refreshed_at: Date;
  };
  password_resets: { id: string; user_id: string; email: string; expires_at: Date };
  email_codes: {
    id: string;
    user_id: string;
    purpose: CodePurpose;
    email: string;
    spent: Generated<boolean>;
    created_at: Date;
    expires_at: Date;
  };
  code_attempts: {
    user_id: string;
    purpose: CodePurpose;
    misses: number;
    locked_until: Date | null;
  };
  connections: {
    low_id: string;
    high_id: string;
    requester_id: string;
    status: 'pending' | 'accepted' | 'declined';
    requested_at: Date;
    accepted_at: Date | null;
  };
  blocks: { blocker_id: string; blocked_id: string; created_at: Date };
  posts: {
    id: string;
    position: GeneratedAlways<number>;
    author_id: string;
    type: PostType;
    text: string;
    audience: Audience;
    group_id: string | null;
    source_id: GeneratedAlways<string>;
    like_count: Generated<number>;
    comment_count: Generated<number>;
    vote_count: Generated<number>;
    moderation: Moderation;
    created_at: Date;
  };
  uploads: {
    id: string;
    owner_id: string;
    purpose: MediaPurpose;
    file_name: string;
    reserved_bytes: number;
    request_key: string | null;
    created_at: Date;
  };
  media: {
    id: string;
    owner_id: string;
    purpose: MediaPurpose;
    kind: MediaKind;
    mime_type: string;
    file_name: string | null;
    size_bytes: number;
    width: number | null;
    height: number | null;
    duration_seconds: number | null;
    placeholder: string | null;
    preview_bytes: number | null;
    small_video_bytes: number | null;
    request_key: string | null;
    created_at: Date;
  };
  post_media: { post_id: string; index: number; media_id: string; alt: string };
  polls: { post_id: string; closes_at: Date };
  poll_options: {
    id: string;
    post_id: string;
    index: number;
    label: string;
    votes: Generated<number>;
  };
  poll_votes: { post_id: string; user_id: string | null; option_id: string };
  quiz_questions: {
    post_id: string;
    index: number;
    prompt: string;
    options: string[];
    correct_index: number;
    explanation: string | null;
  };
  quiz_attempts: { post_id: string; user_id: string; answers: number[]; created_at: Date };
  likes: { post_id: string; user_id: string };
  comments: {
    id: string;
    post_id: string;
    author_id: string;
    text: string;
    moderation: Moderation;
    created_at: Date;
  };
  trending_rankings: { id: string; ranked_at: Date; fresh_until: Date; positions: number[] };
  conversations: {
    id: string;
    kind: 'direct' | 'group';
    group_id: string | null;
    low_id: string | null;
    high_id: string | null;
    rev: Generated<number>;
    active_at: Date;
  };
  messages: {
    id: string;
    conversation_id: string;
    seq: number;
    rev: number;
    sender_id: string | null;
    client_id: string;
    media_id: string | null;
    text: string;
    moderation: Moderation;
    sent_at: Date;
  };
  read_markers: { user_id: string; conversation_id: string; read_seq: number };
  groups: {
    id: string;
    institution_id: string;
    owner_id: string | null;
    name: string;
    course_code: string;
    description: string;
    visibility: GroupVisibility;
    search_name: string;
    course_key: string;
    created_at: Date;
  };
  memberships: {
    group_id: string;
    user_id: string;
    status: 'requested' | 'active' | 'out';
    role: GroupRole;
    was_removed: Generated<boolean>;
    since: Date;
  };
  resources: {
    id: string;
    group_id: string;
    uploader_id: string;
    media_id: string;
    title: string;
    moderation: Moderation;
    created_at: Date;
  };
  dismissals: { user_id: string; candidate_id: string };
  recommendations: {
    user_id: string;
    candidate_id: string;
    score: number;
    shared_tags: string[];
    profile_key: string;
    computed_at: Date;
  };
  notifications: {
    id: string;
    user_id: string;
    kind: NotificationKind;
    actor_id: string;
    comment_id: string | null;
    group_id: string | null;
    is_read: Generated<boolean>;
    created_at: Date;
  };
  push_settings: { user_id: string } & PushSettings;
  push_tokens: { sign_in_id: string; token: string };
  push_receipts: { ticket: string; token: string; due_at: Date };
  chat_pushes: { conversation_id: string; pushed_seq: number; due_at: Date };
  request_keys: {
    user_id: string;
    key: string;
    fingerprint: string;
    reply: string | null;
    created_at: Date;
  };
  schedules: { job: string; due_at: Date };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
