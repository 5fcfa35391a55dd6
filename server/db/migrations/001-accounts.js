import { randomUUID } from 'node:crypto'

// Ids, instants, dates and JSON are all text, so a row reads the same from either database.
export async function up({ db, run, types: { key, bytes, compact } }) {
  await run(`
    -- One row. A new epoch, as after a restore, makes every device sync afresh.
    create table instance (
      epoch ${key} primary key,
      "countVersion" bigint not null
    );

    create table images (
      id ${key} primary key,
      "uploaderId" ${key},
      "createdAt" ${key} not null,
      small ${bytes} not null,
      large ${bytes} not null
    );
    create index images_by_uploader on images ("uploaderId");

    create table users (
      id ${key} primary key,
      email ${key} not null unique,
      "passwordHash" text not null,
      "displayName" text not null,
      "searchName" ${key} not null,
      "avatarId" ${key} references images (id),
      "planVisibility" text not null,
      version bigint not null default 0,
      "createdAt" ${key} not null
    );
    create index users_by_name on users ("searchName", id);
    create index users_by_avatar on users ("avatarId") where "avatarId" is not null;

    create table sessions (
      "tokenHash" ${key} primary key,
      "userId" ${key} not null references users (id) on delete cascade,
      "expiresAt" ${key} not null
    ) ${compact};
    create index sessions_by_user on sessions ("userId");

    create table "passwordResets" (
      "tokenHash" ${key} primary key,
      "userId" ${key} not null references users (id) on delete cascade,
      "expiresAt" ${key} not null
    ) ${compact};
    create index password_resets_by_user on "passwordResets" ("userId");

    create table "rateCounters" (
      subject ${key} not null,
      rate ${key} not null,
      count integer not null,
      "expiresAt" ${key} not null,
      primary key (subject, rate)
    ) ${compact};

    create table "claimedIds" (
      id ${key} primary key,
      "userId" ${key} not null references users (id) on delete cascade
    ) ${compact};
    create index claimed_ids_by_user on "claimedIds" ("userId");

    -- The user's version at which each synced thing last changed.
    create table changes (
      "userId" ${key} not null references users (id) on delete cascade,
      kind ${key} not null,
      key ${key} not null,
      version bigint not null,
      primary key ("userId", kind, key)
    ) ${compact};
    create index changes_in_order on changes ("userId", version, kind, key);
  `)

  await db.insertInto('instance').values({ epoch: randomUUID(), countVersion: 0 }).execute()
}
