// Runs the API's tests, and those that need PostgreSQL, against a throwaway cluster.
import { findPostgres, NO_POSTGRES, startCluster } from '../test/support/postgres.js'
import { fromRoot, runNode } from './project.js'

if (!findPostgres()) {
  console.error(NO_POSTGRES)
  process.exit(1)
}

// An exit removes the cluster, which a bare signal would leave running.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1))

// Nothing here outlives the run. The tests of durability start a cluster of their own.
const cluster = await startCluster({ fsync: 'off', full_page_writes: 'off', max_connections: 200 })
const folders = process.argv.length > 2 ? process.argv.slice(2) : ['api', 'postgres']
runNode([fromRoot('scripts/nodeTests.js'), ...folders], { env: { TEST_DATABASE_URL: cluster.url } })
