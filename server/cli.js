#!/usr/bin/env node
import { exitWith, SetupError } from './SetupError.js'

// A command's module loads only when it runs, and exports `run(args)`.
const COMMANDS = {
  serve: { about: 'Serve the API and the web app', load: () => import('./commands/serve.js') },
  backup: { about: 'Write all data to one file, also while serving', load: () => import('./commands/backup.js') },
  restore: { about: 'Put a backup into the database', load: () => import('./commands/restore.js') },
  'move-to-postgres': { about: 'Copy SQLite to PostgreSQL', load: () => import('./commands/moveToPostgres.js') },
  reports: { about: 'List what users have reported', load: () => import('./commands/reports.js') },
  'delete-account': { about: "Delete someone's account for good", load: () => import('./commands/deleteAccount.js') },
}

const USAGE = [
  'Usage: tablemates <command>',
  '',
  ...Object.entries(COMMANDS).map(([name, { about }]) => `  ${name.padEnd(18)}${about}`),
  '',
  'Each command takes --help.',
].join('\n')

async function main([name, ...args]) {
  if (name === undefined || ['help', '--help', '-h'].includes(name)) return console.log(USAGE)
  if (!Object.hasOwn(COMMANDS, name)) throw new SetupError(`There is no command "${name}".\n\n${USAGE}`)

  const { run } = await COMMANDS[name].load()
  await run(args)
}

main(process.argv.slice(2)).catch(exitWith)
