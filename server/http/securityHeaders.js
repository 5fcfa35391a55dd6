const CONTENT_POLICY = [
  "default-src 'self'",
  // react-native-web writes its styles at run time.
  "style-src 'self' 'unsafe-inline'",
  // A preview shows the picture on the recipe's own site, and a chosen photo is read from a blob.
  "img-src 'self' data: blob: https: http:",
  "connect-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ')

const HEADERS = {
  'content-security-policy': CONTENT_POLICY,
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
  // Invite and reset links carry their token in the address.
  'referrer-policy': 'no-referrer',
  'cache-control': 'no-store',
}

export function sendSecurityHeaders(app, { publicUrl }) {
  // A server on a home network speaks plain http, so https is insisted on only where it is known to exist.
  const headers = publicUrl?.startsWith('https:')
    ? { ...HEADERS, 'strict-transport-security': 'max-age=31536000' }
    : HEADERS

  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers)
    done()
  })
}
