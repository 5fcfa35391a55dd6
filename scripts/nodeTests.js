// Runs the node:test files in the named folders of test/. Node 20 takes no globs, and would run helpers too.
import { availableParallelism } from 'node:os'

import { filesAt, fromRoot, runNode } from './project.js'

const files = process.argv
  .slice(2)
  .flatMap(folder => filesAt(fromRoot('test', folder)))
  .filter(file => file.endsWith('.test.js'))

runNode(['--test', '--test-reporter=spec', `--test-concurrency=${Math.min(availableParallelism(), 4)}`, ...files])
