// Every other route needs a session.
const PUBLIC_ROUTES = new Set([
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /health',
  'GET /openapi.json',
  'GET /images/:id',
  'GET /boards/callback',
  'GET /invites/by-token/:token',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/reset',
  'POST /auth/reset/confirm',
])

export function isPublicRoute({ method, url }) {
  return PUBLIC_ROUTES.has(`${method === 'HEAD' ? 'GET' : method} ${url}`)
}
