export async function up({ run, types: { key, compact } }) {
  await run(`
    -- Sign-ins with the pin-board service that have begun and not yet come back.
    create table "boardSignIns" (
      "stateHash" ${key} primary key,
      "userId" ${key} not null references users (id) on delete cascade,
      "expiresAt" ${key} not null
    ) ${compact};
    create index board_sign_ins_by_user on "boardSignIns" ("userId");

    create table "boardTokens" (
      "userId" ${key} primary key references users (id) on delete cascade,
      sealed text not null,
      "leasedUntil" ${key} not null
    );

    -- dueAt is when the board is next read, and wakeAt when there is next any work: that, or a waiting pin.
    create table "boardLinks" (
      id ${key} primary key,
      "userId" ${key} not null references users (id) on delete cascade,
      "externalBoardId" ${key} not null,
      "boardName" text not null,
      "collectionId" ${key} references collections (id) on delete set null,
      "createdAt" ${key} not null,
      "lastSyncedAt" ${key},
      "dueAt" ${key} not null,
      "wakeAt" ${key} not null,
      "leasedUntil" ${key} not null,
      "isAskedFor" integer not null default 0,
      "pinsFound" integer not null default 0,
      "failuresInARow" integer not null default 0,
      problem text,
      "batchId" ${key},
      bookmark text
    );
    create unique index board_links_one_per_board on "boardLinks" ("userId", "externalBoardId");
    create index board_links_by_collection on "boardLinks" ("collectionId");
    create index board_links_in_turn on "boardLinks" ("wakeAt") where "collectionId" is not null;

    create table "waitingPins" (
      "linkId" ${key} not null references "boardLinks" (id) on delete cascade,
      "externalPinId" ${key} not null,
      "dueAt" ${key} not null,
      tries integer not null default 0,
      "batchId" ${key},
      url text not null,
      title text,
      primary key ("linkId", "externalPinId")
    );
    create index waiting_pins_in_turn on "waitingPins" ("linkId", "dueAt");

    -- A row outlives its recipe and its link, so that what the user deleted does not come back.
    create table "knownPins" (
      "userId" ${key} not null references users (id) on delete cascade,
      "externalPinId" ${key} not null,
      "recipeId" ${key} references recipes (id) on delete set null,
      primary key ("userId", "externalPinId")
    ) ${compact};
    create index known_pins_by_recipe on "knownPins" ("recipeId") where "recipeId" is not null;
  `)
}
