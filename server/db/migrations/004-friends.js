export async function up({ run, types: { key, compact } }) {
  await run(`
    -- "pair" is the two ids in order, whoever asked.
    create table connections (
      id ${key} primary key,
      pair ${key} not null unique,
      "requesterId" ${key} not null references users (id) on delete cascade,
      "addresseeId" ${key} not null references users (id) on delete cascade,
      status text not null,
      "createdAt" ${key} not null,
      "respondedAt" ${key}
    );
    create index connections_by_requester on connections ("requesterId", status, "addresseeId");
    create index connections_by_addressee on connections ("addresseeId", status, "requesterId");

    create table invites (
      id ${key} primary key,
      "tokenHash" ${key} not null unique,
      "inviterId" ${key} not null references users (id) on delete cascade,
      "usedById" ${key} references users (id) on delete cascade,
      "createdAt" ${key} not null,
      "expiresAt" ${key} not null
    );
    create index invites_by_inviter on invites ("inviterId");
    create index invites_by_guest on invites ("usedById");

    create table blocks (
      "blockerId" ${key} not null references users (id) on delete cascade,
      "blockedId" ${key} not null references users (id) on delete cascade,
      "createdAt" ${key} not null,
      primary key ("blockerId", "blockedId")
    ) ${compact};
    create index blocks_by_blocked on blocks ("blockedId");

    -- The title is copied, so that a report still reads after the recipe is changed or deleted.
    create table reports (
      id ${key} primary key,
      "reporterId" ${key} not null references users (id) on delete cascade,
      "userId" ${key} not null references users (id) on delete cascade,
      "recipeId" ${key},
      "recipeTitle" text,
      reason text not null,
      "createdAt" ${key} not null
    );

    -- An event goes with what it tells of. "date" repeats the plan entry's, so that the feed reads one index.
    create table events (
      id ${key} primary key,
      "actorId" ${key} not null references users (id) on delete cascade,
      kind text not null,
      "recipeId" ${key} not null references recipes (id) on delete cascade,
      "planEntryId" ${key} references "planEntries" (id) on delete cascade,
      date ${key},
      "collectionId" ${key} references collections (id) on delete cascade,
      "batchId" ${key},
      "createdAt" ${key} not null
    ) ${compact};
    create index events_newest_first on events ("actorId", "createdAt", id, date);
    create index events_by_recipe on events ("recipeId");
    create index events_by_plan_entry on events ("planEntryId") where "planEntryId" is not null;
    create index events_by_collection on events ("collectionId") where "collectionId" is not null;
  `)
}
