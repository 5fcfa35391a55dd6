// The real server and what it calls on, in a process of their own, since Jest cannot load the server's modules.
import { startPinterest } from '../../support/pinterest.js'
import { startServer } from '../../support/server.js'
import { startSite } from '../../support/site.js'

const refuse = (request, reply) => reply.writeHead(403).end('Not for robots')
const isAnonymousPhone = ({ headers }) => headers['user-agent'].includes('Mobile') && !headers.authorization

const site = await startSite({
  '/refusing': refuse,
  '/phones-only': (request, reply) =>
    isAnonymousPhone(request) ? reply.writeHead(302, { location: '/lentil-soup.html' }).end() : refuse(request, reply),
})
const pinterest = await startPinterest()
pinterest.addBoard('Weeknights').pin(`${site.url}/lentil-soup.html`)
const server = await startServer(null, {
  listen: true,
  now: process.argv[2],
  env: { ...pinterest.env, IMPORT_HOSTS: site.host, RATE_LIMITS: 'off' },
})

process.send({ SERVER_URL: server.url, SITE_URL: site.url })
process.on('disconnect', () => Promise.all([server.close(), site.close(), pinterest.close()]))
