import { isIP } from 'node:net'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import * as z from 'zod'

import { SetupError } from './SetupError.js'

const BUILT_WEB_APP = fileURLToPath(new URL('../dist/web', import.meta.url))
const NOT_A_PORT = 'must be a number from 0 to 65535'

const baseUrl = z
  .url({ protocol: /^https?$/, error: 'must be an address that starts with http:// or https://' })
  .overwrite(url => url.replace(/\/+$/, ''))

// An address copied from the browser ends in /app/. Under any other path, the web app and every link to it would break.
const publicUrl = baseUrl
  .overwrite(url => url.replace(/(?<!\/)\/app$/, ''))
  .refine(url => !/\/\/.*[/?#]/.test(url), 'must have no path: Tablemates is served at the root of a host name')

const folder = z.string().overwrite(name => path.resolve(name))

const commaSeparated = (isValid, message) =>
  z
    .string()
    .transform(text =>
      text
        .toLowerCase()
        .split(/\s*,\s*/)
        .filter(Boolean),
    )
    .refine(items => items.every(isValid), message)

const isHostAndPort = text => /^[^\s/]+:\d{1,5}$/.test(text)
const isProxyAddress = text => ['loopback', 'uniquelocal'].includes(text) || isIP(text.replace(/\/\d{1,3}$/, ''))

export const isPostgresUrl = url => /^postgres(ql)?:\/\//.test(url)
export const isOnPostgres = settings => isPostgresUrl(settings.databaseUrl)

const variables = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number(NOT_A_PORT).int(NOT_A_PORT).min(0, NOT_A_PORT).max(65535, NOT_A_PORT).default(3000),
    PUBLIC_URL: publicUrl.optional(),
    DATA_DIR: folder.prefault('tablemates-data'),
    WEB_APP_DIR: folder.prefault(BUILT_WEB_APP),
    DATABASE_URL: z
      .string()
      .refine(url => url === ':memory:' || isPostgresUrl(url), 'must be postgres://… or :memory:, or unset for SQLite')
      .optional(),
    SECRET_KEY: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
    MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
    IMPORT_HOSTS: commaSeparated(isHostAndPort, 'must be host:port pairs, separated by commas').optional(),
    TRUST_PROXY: commaSeparated(isProxyAddress, "must be the proxy's IP addresses or ranges, or loopback").optional(),
    RATE_LIMITS: z.stringbool('must be on or off').default(true),
    PINTEREST_CLIENT_ID: z.string().optional(),
    PINTEREST_CLIENT_SECRET: z.string().optional(),
    PINTEREST_API_URL: baseUrl.default('https://api.pinterest.com/v5'),
    PINTEREST_AUTHORIZE_URL: z.url('must be a web address').default('https://www.pinterest.com/oauth/'),
  })
  .refine(env => env.SECRET_KEY || !isPostgresUrl(env.DATABASE_URL), {
    path: ['SECRET_KEY'],
    error: 'is required with PostgreSQL, and must be the same on every server. Make one with: openssl rand -hex 32',
  })
  .refine(env => Boolean(env.PINTEREST_CLIENT_ID) === Boolean(env.PINTEREST_CLIENT_SECRET), {
    path: ['PINTEREST_CLIENT_ID'],
    error: 'and PINTEREST_CLIENT_SECRET must be set together',
  })

/** The settings from environment variables. A blank variable counts as unset. */
export function readSettings(environment) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  const { data: env, error } = variables.safeParse(Object.fromEntries(given))
  if (error) throw new SetupError(error.issues.map(issue => `${issue.path[0]} ${issue.message}`).join('\n'))

  return {
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL ?? null,
    dataDir: env.DATA_DIR,
    webAppDir: env.WEB_APP_DIR,
    databaseUrl: env.DATABASE_URL ?? null,
    secretKey: env.SECRET_KEY ?? null,
    smtpUrl: env.SMTP_URL ?? null,
    mailFrom: env.MAIL_FROM ?? null,
    importHosts: env.IMPORT_HOSTS ?? null,
    trustProxy: env.TRUST_PROXY ?? false,
    rateLimits: env.RATE_LIMITS,
    pinterest: {
      clientId: env.PINTEREST_CLIENT_ID ?? null,
      clientSecret: env.PINTEREST_CLIENT_SECRET ?? null,
      apiUrl: env.PINTEREST_API_URL,
      authorizeUrl: env.PINTEREST_AUTHORIZE_URL,
    },
  }
}
