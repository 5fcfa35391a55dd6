import { MONDAY } from './server.js'

export const VIEWERS = [
  'owner',
  'friend',
  'privateFriend',
  'pending',
  'declined',
  'removed',
  'blocked',
  'stranger',
  'signedOut',
]

// The status that each viewer gets. 'ok' is any success, and `others` covers the viewers who are not named.
const OWNER_ONLY = { owner: 'ok', others: 403 }
const FRIENDS = { owner: 'ok', friend: 'ok', privateFriend: 'ok', others: 403 }
const SIGNED_IN = { others: 'ok' }
const ANYONE = { others: 'ok', signedOut: 'ok' }

const weekStart = MONDAY
const week = `weekStart=${MONDAY}`
const meal = { date: MONDAY, meal: 'lunch' }

/** For a route that names nobody: it must give the viewer nothing of the owner's, unless they are friends. */
const plain = url => [() => [url], SIGNED_IN]

/**
 * Every route, as `[request, statuses]`. `request` gets the owner's things, and `mine` for the viewer's own, and gives
 * `[url, body]`. A row of null is a route that takes no id and returns nobody else's data. Rows run in this order, so
 * those that destroy come last.
 */
export const ACCESS_RULES = {
  'GET /health': null,
  'POST /auth/signup': null,
  'POST /auth/login': null,
  'POST /auth/logout': null,
  'POST /auth/reset': null,
  'POST /auth/reset/confirm': null,
  'PATCH /account': null,
  'DELETE /account': null,
  'POST /images': null,
  'POST /list/build': null,
  'POST /list/clear': null,
  'POST /list/unclear': null,
  'PUT /list/aisles': null,
  'GET /boards': null,
  'GET /boards/authorize': null,
  'GET /boards/callback': null,
  'POST /boards/sync': null,
  'DELETE /boards/connection': null,

  'GET /account': plain('/account'),
  'GET /account/export': plain('/account/export'),
  'GET /sync': plain('/sync'),
  'GET /feed': plain('/feed'),
  'GET /friends': plain('/friends'),
  'GET /friends/recipes': plain('/friends/recipes?q=secret'),
  'GET /users': plain('/users?q=owner'),
  'GET /invites': plain('/invites'),
  'GET /blocks': plain('/blocks'),
  'GET /collections': plain('/collections'),
  'GET /plan': plain(`/plan?${week}`),
  'GET /list': plain(`/list?${week}`),
  'GET /boards/links': plain('/boards/links'),

  'GET /images/:id': [({ imageUrl }) => [imageUrl], ANYONE],
  'GET /invites/by-token/:token': [({ invite }) => [`/invites/by-token/${invite.token}`], ANYONE],
  'GET /invites/:id': [({ invite }) => [`/invites/${invite.id}`], OWNER_ONLY],
  'GET /users/:id': [({ owner }) => [`/users/${owner.id}`], { blocked: 404, others: 'ok' }],
  'GET /users/:id/recipes': [({ owner }) => [`/users/${owner.id}/recipes`], FRIENDS],
  'GET /users/:id/collections': [({ owner }) => [`/users/${owner.id}/collections`], FRIENDS],
  'GET /users/:id/plan': [({ owner }) => [`/users/${owner.id}/plan?${week}`], { ...FRIENDS, privateFriend: 403 }],
  'GET /recipes': [({ collection }) => [`/recipes?collectionId=${collection.id}`], OWNER_ONLY],
  'GET /recipes/:id': [({ recipe }) => [`/recipes/${recipe.id}`], FRIENDS],
  'POST /imports/url': [
    ({ sourceUrl }) => ['/imports/url', { url: sourceUrl, html: '' }],
    { owner: 'ok', others: 422 },
  ],

  // The owner's ids, sent as the ids of new things.
  'POST /recipes': [({ recipe }) => ['/recipes', { id: recipe.id, title: 'Mine', baseServings: 1 }], OWNER_ONLY],
  'POST /collections': [({ collection }) => ['/collections', { id: collection.id, name: 'Mine' }], OWNER_ONLY],
  'POST /invites': [({ invite }) => ['/invites', { id: invite.id }], OWNER_ONLY],
  'POST /plan/auto': [({ entry }) => ['/plan/auto', { id: entry.id, weekStart }], OWNER_ONLY],
  'POST /list/items': [({ row }) => ['/list/items', { id: row.manualItemIds[0], weekStart, name: 'foil' }], OWNER_ONLY],

  'POST /recipes/:id/save': [({ recipe }) => [`/recipes/${recipe.id}/save`], FRIENDS],
  'PUT /recipes/:id/favourite': [({ recipe }) => [`/recipes/${recipe.id}/favourite`], FRIENDS],
  'DELETE /recipes/:id/favourite': [({ recipe }) => [`/recipes/${recipe.id}/favourite`], FRIENDS],
  'POST /plan': [({ recipe }) => ['/plan', { recipeId: recipe.id, ...meal }], FRIENDS],
  'POST /list/recipes': [({ recipe }) => ['/list/recipes', { recipeId: recipe.id, weekStart }], FRIENDS],
  'PUT /collections/:id/recipes/:recipeId': [
    ({ mine, recipe }) => [`/collections/${mine.collection.id}/recipes/${recipe.id}`],
    FRIENDS,
  ],
  "PUT /collections/:id/recipes/:recipeId (the owner's collection)": [
    ({ mine, collection }) => [`/collections/${collection.id}/recipes/${mine.recipe.id}`],
    OWNER_ONLY,
  ],
  'DELETE /collections/:id/recipes/:recipeId': [
    ({ collection, recipe }) => [`/collections/${collection.id}/recipes/${recipe.id}`],
    OWNER_ONLY,
  ],

  'POST /boards/connect': [({ approval }) => ['/boards/connect', approval], { owner: 'ok', others: 403 }],
  'POST /boards/links': [
    ({ board, collection }) => ['/boards/links', { externalBoardId: board.id, collectionId: collection.id }],
    OWNER_ONLY,
  ],
  'DELETE /boards/links/:id': [({ link }) => [`/boards/links/${link.id}`], OWNER_ONLY],

  'PATCH /recipes/:id': [({ recipe }) => [`/recipes/${recipe.id}`, { title: 'Changed' }], OWNER_ONLY],
  'PATCH /collections/:id': [({ collection }) => [`/collections/${collection.id}`, { name: 'Changed' }], OWNER_ONLY],
  'PATCH /plan/:id': [({ entry }) => [`/plan/${entry.id}`, meal], OWNER_ONLY],
  'PATCH /list/items/:id': [
    ({ row }) => [`/list/items/${row.id}`, { weekStart, checked: true }],
    { owner: 'ok', others: 404 },
  ],
  'DELETE /list/manual-items/:id': [({ row }) => [`/list/manual-items/${row.manualItemIds[0]}?${week}`], SIGNED_IN],
  'DELETE /list/recipes/:recipeId': [({ recipe }) => [`/list/recipes/${recipe.id}?${week}`], SIGNED_IN],
  'DELETE /plan/:id': [({ entry }) => [`/plan/${entry.id}`], OWNER_ONLY],
  'DELETE /collections/:id': [({ collection }) => [`/collections/${collection.id}`], OWNER_ONLY],
  'DELETE /recipes/:id': [({ recipe }) => [`/recipes/${recipe.id}`], OWNER_ONLY],
  'DELETE /invites/:id': [({ spareInvite }) => [`/invites/${spareInvite.id}`], OWNER_ONLY],

  // Requests that other people sent to the owner.
  'POST /friends/:id/decline': [({ requests }) => [`/friends/${requests[0].id}/decline`], OWNER_ONLY],
  'DELETE /friends/:id/decline': [({ requests }) => [`/friends/${requests[0].id}/decline`], OWNER_ONLY],
  'POST /friends/:id/accept': [({ requests }) => [`/friends/${requests[1].id}/accept`], OWNER_ONLY],
  'DELETE /friends/:id': [({ requests }) => [`/friends/${requests[1].id}`], OWNER_ONLY],

  'POST /friends': [({ owner }) => ['/friends', { userId: owner.id }], { removed: 'ok', stranger: 'ok', others: 422 }],
  'POST /invites/by-token/:token/accept': [
    ({ invite }) => [`/invites/by-token/${invite.token}/accept`],
    { owner: 422, blocked: 422, others: 'ok' },
  ],
  'POST /reports': [({ owner }) => ['/reports', { userId: owner.id, reason: 'Rude' }], { owner: 422, others: 'ok' }],
  'PUT /blocks/:userId': [({ owner }) => [`/blocks/${owner.id}`], { owner: 422, others: 'ok' }],
  'DELETE /blocks/:userId': [({ owner }) => [`/blocks/${owner.id}`], SIGNED_IN],
}
