import * as z from 'zod'

import { requireStoredDatabase, withDatabase } from '../db/openDatabase.js'
import { readSettings } from '../settings.js'
import { command } from './command.js'
import { asPlainLine } from './output.js'

const help = `Usage: tablemates reports [--since YYYY-MM-DD] [--json]

Lists what users have reported, newest first.

  --since     Only reports from this day on, in UTC.
  --json      Print them as JSON.`

const options = { since: { type: 'string' }, json: { type: 'boolean' } }

export const run = command({ help, options }, async ({ values: { since, json }, misuse }) => {
  if (z.iso.date().optional().safeParse(since).error) throw misuse('Give --since a date such as 2027-03-08')

  const settings = readSettings(process.env)
  requireStoredDatabase(settings)
  const reports = await withDatabase(settings, db => loadReports(db, since ?? ''))

  if (json) console.log(JSON.stringify(reports, null, 2))
  else console.log(reports.map(describe).join('\n\n') || 'There are no reports.')
})

function loadReports(db, since) {
  const columnsOf = who => [`${who}.id as ${who}Id`, `${who}.displayName as ${who}Name`, `${who}.email as ${who}Email`]

  return db
    .selectFrom('reports')
    .innerJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .innerJoin('users as reported', 'reported.id', 'reports.userId')
    .select(['reports.id', 'reports.createdAt', 'reason', 'recipeId', 'recipeTitle'])
    .select([...columnsOf('reporter'), ...columnsOf('reported')])
    .where('reports.createdAt', '>=', since)
    .orderBy('reports.createdAt', 'desc')
    .orderBy('reports.id', 'desc')
    .execute()
}

function describe(report) {
  const lines = [
    report.createdAt,
    `  About:   ${report.reportedName} <${report.reportedEmail}>`,
    report.recipeId && `  Recipe:  ${report.recipeTitle} (${report.recipeId})`,
    `  From:    ${report.reporterName} <${report.reporterEmail}>`,
    `  Reason:  ${report.reason}`,
  ]
  return lines.filter(Boolean).map(asPlainLine).join('\n')
}
