export async function up({ run, types: { key, compact } }) {
  await run(`
    create table "planEntries" (
      id ${key} primary key,
      "userId" ${key} not null references users (id) on delete cascade,
      "recipeId" ${key} not null references recipes (id) on delete cascade,
      date ${key} not null,
      meal text not null,
      servings integer not null,
      "createdAt" ${key} not null
    ) ${compact};
    create index plan_entries_by_day on "planEntries" ("userId", date);
    create index plan_entries_by_recipe on "planEntries" ("recipeId", date);

    create table "listStates" (
      "userId" ${key} not null references users (id) on delete cascade,
      "weekStart" ${key} not null,
      state text not null,
      primary key ("userId", "weekStart")
    );

    create table "aisleChoices" (
      "userId" ${key} not null references users (id) on delete cascade,
      "foldedName" ${key} not null,
      category text not null,
      primary key ("userId", "foldedName")
    ) ${compact};
  `)
}
