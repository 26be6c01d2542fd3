export const documents = `
create table chats (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  context_type text not null check (context_type in ('cve', 'finding', 'none')),
  context_id text,
  title text not null,
  updated_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, user_id) references memberships (org_id, user_id) on delete cascade
);
create index chats_by_user on chats (org_id, user_id, updated_at, id);
call isolate('chats');

create table chat_turns (
  org_id uuid not null,
  chat_id uuid not null,
  number smallint not null,
  question text not null,
  scrubbed_question text not null,
  asked_at timestamptz not null,
  analyst text not null,
  sent jsonb not null,
  reply text,
  replied_at timestamptz,
  primary key (org_id, chat_id, number),
  foreign key (org_id, chat_id) references chats on delete cascade
);
call isolate('chat_turns');

create table reports (
  org_id uuid not null references organizations,
  id uuid not null default gen_random_uuid(),
  created_by uuid not null,
  range_from date not null,
  range_to date not null,
  sections text[] not null,
  created_at timestamptz not null,
  primary key (org_id, id)
);
call isolate('reports');

-- Daily totals are by UTC day. These count the hours by which a report's own days differ from them.
create index findings_by_first_seen on findings (first_seen, org_id);
create index findings_by_resolved_at on findings (resolved_at, org_id, resolution)
  where resolved_at is not null;

create table logos (
  org_id uuid primary key references organizations,
  png bytea not null
);
call isolate('logos');
`;
