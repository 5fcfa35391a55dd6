import Ajv from 'ajv'
import addFormats from 'ajv-formats'
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'

const { PINTEREST_OPENAPI } = process.env

// Ajv ignores the discriminator that picks among these.
const TOKEN_REPLIES = {
  authorization_code: 'OauthAccessTokenResponseCode',
  refresh_token: 'OauthAccessTokenResponseRefresh',
  client_credentials: 'OauthAccessTokenResponseClientCredentials',
}

const description = PINTEREST_OPENAPI && JSON.parse(readFileSync(PINTEREST_OPENAPI, 'utf8'))
const ajv = description && addFormats(new Ajv({ strict: false, logger: false })).addSchema(description, 'pinterest')

/** Asserts that Pinterest could send this reply, if PINTEREST_OPENAPI names its OpenAPI description as JSON. */
export function checkReply({ method, path, status, body }) {
  if (!description) return

  const outcome = status in description.paths[path][method].responses ? status : 'default'
  const pointer = body.response_type
    ? ['components', 'schemas', TOKEN_REPLIES[body.response_type]]
    : ['paths', path, method, 'responses', outcome, 'content', 'application/json', 'schema']
  const validate = ajv.getSchema(
    `pinterest#/${pointer.map(part => encodeURI(`${part}`.replaceAll('/', '~1'))).join('/')}`,
  )
  assert.ok(validate(body), `${method} ${path} ${status}: ${ajv.errorsText(validate.errors)}`)
}
