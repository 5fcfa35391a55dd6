export async function up({ run }) {
  await run('create index recipes_awaiting_picture on recipes (id) where "pendingImageUrl" is not null')
}
