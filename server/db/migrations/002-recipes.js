export async function up({ run, types: { key, compact, carrying } }) {
  await run(`
    -- The long JSON columns come last, so that lists and searches never read them.
    create table recipes (
      id ${key} primary key,
      "ownerId" ${key} not null references users (id) on delete cascade,
      "familyId" ${key} not null,
      "createdAt" ${key} not null,
      "updatedAt" ${key} not null,
      "favouritedAt" ${key},
      "searchTitle" text not null,
      "searchText" text not null,
      title text not null,
      "imageId" ${key} references images (id),
      "pendingImageUrl" text,
      "sourceUrl" text,
      "sourceId" ${key},
      "sourceKind" text not null,
      "externalPinId" ${key},
      "copiedFromId" ${key} references users (id) on delete set null,
      "baseServings" integer not null,
      "totalMinutes" integer,
      "linkOnly" integer not null,
      "contentKey" text not null,
      author text,
      "yieldText" text,
      "dietTags" text not null,
      ingredients text not null,
      "stepSections" text not null,
      steps text not null
    );
    -- On SQLite a search then reads only this index. PostgreSQL limits an index entry's size, and does well without.
    create index recipes_newest_first on recipes (
      "ownerId", "createdAt", id ${carrying('"familyId", "searchTitle", "searchText"')}
    );
    create unique index recipes_one_per_family on recipes ("ownerId", "familyId");
    create unique index recipes_one_per_pin on recipes ("ownerId", "externalPinId") where "externalPinId" is not null;
    create index recipes_by_source on recipes ("sourceId", "ownerId") where "sourceId" is not null;
    create index recipes_favourited on recipes ("familyId", "ownerId") where "favouritedAt" is not null;
    create index recipes_by_image on recipes ("imageId") where "imageId" is not null;
    create index recipes_by_credit on recipes ("copiedFromId") where "copiedFromId" is not null;

    -- A family has a row from its first favourite on.
    create table families (
      id ${key} primary key,
      "recommendCount" integer not null,
      "countVersion" bigint not null
    ) ${compact};
    create index families_by_version on families ("countVersion");

    create table collections (
      id ${key} primary key,
      "ownerId" ${key} not null references users (id) on delete cascade,
      name text not null,
      "createdAt" ${key} not null
    ) ${compact};
    create index collections_by_owner on collections ("ownerId");

    create table "collectionRecipes" (
      "collectionId" ${key} not null references collections (id) on delete cascade,
      "recipeId" ${key} not null references recipes (id) on delete cascade,
      "addedAt" ${key} not null,
      primary key ("collectionId", "recipeId")
    ) ${compact};
    create index collection_recipes_by_recipe on "collectionRecipes" ("recipeId");
  `)
}
