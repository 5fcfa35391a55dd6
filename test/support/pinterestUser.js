import { startPinterest } from './pinterest.js'
import { startServer } from './server.js'
import { startSite } from './site.js'

/** A recipe site whose page `/recipe?id=Soup` holds the recipe "Soup". `pageOf(title)` gives that address. */
async function startRecipeSite(routes) {
  const site = await startSite({ '/recipe': sendRecipe, ...routes })
  return { ...site, pageOf: title => `${site.url}/recipe?id=${encodeURIComponent(title)}` }
}

export function sendRecipe(request, response) {
  const recipe = {
    '@type': 'Recipe',
    name: new URL(request.url, 'http://site').searchParams.get('id'),
    recipeIngredient: ['200 g flour', '2 eggs'],
    recipeInstructions: ['Mix it all.', 'Bake it.'],
  }
  response
    .writeHead(200, { 'content-type': 'text/html; charset=utf-8' })
    .end(`<script type="application/ld+json">${JSON.stringify(recipe)}</script>`)
}

/** Pinterest and a recipe site, with the `env` that points a server at both. They close when test `t` ends. */
export async function startOutsideWorld(t, routes) {
  const [pinterest, site] = await Promise.all([startPinterest(), startRecipeSite(routes)])
  t.after(() => Promise.all([site.close(), pinterest.close()]))
  return { pinterest, site, env: { ...pinterest.env, IMPORT_HOSTS: site.host } }
}

/** Those two and a server, on which Ada has connected. `board` is her empty board, which is not linked yet. */
export async function startConnected(t, routes) {
  const world = await startOutsideWorld(t, routes)
  const server = await startServer(t, { env: world.env })
  const ada = await server.signUp('Ada')
  const board = world.pinterest.addBoard('Weeknights')
  await connect(ada)

  /** Runs whatever is due by the server's clock, as its timer would. */
  async function runDueWork() {
    server.app.boardSyncer.wake()
    await server.settled()
  }

  /** Pulls to refresh, and resolves to the links once the sync is over. */
  async function refresh(user = ada) {
    await user.post('/boards/sync')
    await server.settled()
    return user.list('/boards/links')
  }

  async function importBoard(wanted = board, name = undefined, user = ada) {
    const link = await linkBoard(user, wanted, name)
    await server.settled()
    return link
  }

  return { ...world, server, ada, board, runDueWork, refresh, importBoard }
}

/** Approves on Pinterest's page. Resolves to the `{code, state}` that it sends back. */
export async function approve(user, query = '') {
  const { url } = await user.get(`/boards/authorize${query}`)
  const reply = await fetch(url, { redirect: 'manual' })
  return Object.fromEntries(new URL(reply.headers.get('location')).searchParams)
}

export const connect = async user => user.post('/boards/connect', await approve(user))

/** Maps a board to a new collection. Resolves to the link. */
export async function linkBoard(user, board, name = 'Dinners') {
  const collection = await user.post('/collections', { name })
  return user.post('/boards/links', { externalBoardId: board.id, collectionId: collection.id })
}

export async function titlesIn(user, { collectionId }) {
  return (await user.list(`/recipes?collectionId=${collectionId}`)).map(recipe => recipe.title).sort()
}
