export async function up({ run }) {
  await run(`alter table recipes add column "areServingsGuessed" integer not null default 0`)
}
