import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { after, describe, it } from 'node:test'
import { brotliCompressSync, constants, deflateSync, gzipSync } from 'node:zlib'
import { createImporter } from '../../server/imports/createImporter.js'
import { createFetcher } from '../../server/imports/fetching/createFetcher.js'
import { startSite } from '../support/site.js'
import { jsonLd } from './pages.js'

const PAGE = jsonLd({ name: 'Crème pancakes' })
const HTML = { 'content-type': 'text/html' }
const ZEROS = Buffer.alloc(30 * 1024 * 1024)

const reply = (status, headers, body) => (request, response) => response.writeHead(status, headers).end(body)
const packed = (encoding, bytes) => reply(200, { ...HTML, 'content-encoding': encoding }, bytes)
const redirect = location => reply(302, { location })

function* forever(chunk) {
  while (true) yield chunk
}

function endless(request, response) {
  pipeline(Readable.from(forever(ZEROS.subarray(0, 65536))), response).catch(() => {})
}

function drip(request, response) {
  const timer = setInterval(() => response.write('<p>'), 10)
  response.on('close', () => clearInterval(timer))
}

const inner = await startSite()
const site = await startSite({
  '/latin-1-header': reply(200, { 'content-type': 'text/html; charset=ISO-8859-1' }, Buffer.from(PAGE, 'latin1')),
  '/latin-1-meta': reply(200, HTML, Buffer.from(`<meta charset="latin1">${PAGE}`, 'latin1')),
  '/latin-1-late': reply(200, HTML, Buffer.from(`<!--${' '.repeat(5000)}--><meta charset="latin1">${PAGE}`, 'latin1')),
  '/undeclared-utf-8': reply(200, HTML, PAGE),
  '/utf-16': reply(200, HTML, Buffer.from(`\ufeff${PAGE}`, 'utf16le')),
  '/gzip': packed('gzip', gzipSync(PAGE)),
  '/deflate': packed('deflate', deflateSync(PAGE)),
  '/brotli': packed('br', brotliCompressSync(PAGE)),
  ...Object.fromEntries(
    [1, 2, 3, 4, 5, 6].map(hops => [`/hops-${hops}`, redirect(hops > 1 ? `/hops-${hops - 1}` : '/gzip')]),
  ),
  '/challenge': reply(403, HTML, PAGE),
  '/to-challenge': redirect('/challenge'),
  '/to-missing': redirect('/missing'),
  '/busy': reply(429),
  '/broken': reply(503),
  '/loop': redirect('/loop'),
  '/to-inner': redirect(`${inner.url}/lentil-soup.html`),
  '/to-file': redirect('file:///recipe.html'),
  '/to-nonsense': redirect('http://['),
  '/pdf': reply(200, { 'content-type': 'application/pdf' }, '%PDF-1.7'),
  '/endless': endless,
  '/gzip-bomb': packed('gzip', gzipSync(ZEROS)),
  '/brotli-bomb': packed('br', brotliCompressSync(ZEROS, { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } })),
  '/bad-gzip': packed('gzip', 'not gzip'),
  '/hang-up': request => request.socket.destroy(),
  '/deep': '<div>'.repeat(100_000),
  '/drip': drip,
  '/silent': () => {},
})
const fetcher = createFetcher({ importHosts: [site.host] })
const importer = createImporter({ fetcher })
after(() => Promise.all([importer.close(), site.close(), inner.close()]))

describe('reading a link', () => {
  it('gives a preview', async () => {
    const { ingredients, steps, ...details } = await importer.readUrl(`${site.url}/lentil-soup.html`)
    assert.deepEqual(details, {
      title: 'Red lentil soup',
      sourceUrl: `${site.url}/lentil-soup.html`,
      sourceKind: 'web',
      imageUrl: `${site.url}/lentil-soup.jpg`,
      author: 'The Sample Kitchen',
      baseServings: 4,
      yieldText: null,
      totalMinutes: 35,
      dietTags: ['vegetarian'],
      stepSections: [],
    })
    const [{ quantity, unit, name }] = ingredients
    assert.deepEqual([quantity, unit, name, ingredients.length, steps.length], [250, 'g', 'red lentils', 5, 3])
  })

  for (const path of [
    'latin-1-header',
    'latin-1-meta',
    'latin-1-late',
    'undeclared-utf-8',
    'utf-16',
    'gzip',
    'deflate',
    'brotli',
  ]) {
    it(path, async () => assert.equal((await importer.readUrl(`${site.url}/${path}`)).title, 'Crème pancakes'))
  }

  it('follows five redirects and gives the last address', async () => {
    assert.equal((await importer.readUrl(`${site.url}/hops-5`)).sourceUrl, `${site.url}/gzip`)
  })

  it('reads a posted page without fetching', async () => {
    assert.equal((await importer.readHtml(`${inner.url}/posted`, PAGE)).title, 'Crème pancakes')
    assert.deepEqual(inner.requests, [])
  })

  it('leaves what is personal out of the source', async () => {
    const { sourceUrl } = await importer.readUrl(`http://cook:secret@${site.host}/gzip?id=7&to=cook@example.com`)
    assert.equal(sourceUrl, `${site.url}/gzip?id=7`)
  })

  it('fetches a picture', async () => {
    const expected = readFileSync(new URL('../pages/lentil-soup.jpg', import.meta.url))
    assert.deepEqual(await fetcher.fetchPicture(`${site.url}/lentil-soup.jpg`), expected)
  })
})

describe('failures', () => {
  const lasting = {
    challenge: 'refused',
    missing: 'not_found',
    'to-missing': 'not_found',
    'hops-6': 'too_many_redirects',
    loop: 'too_many_redirects',
    'to-file': 'not_a_page',
    'to-nonsense': 'not_a_page',
    pdf: 'not_a_page',
    endless: 'too_large',
    'gzip-bomb': 'too_large',
    'brotli-bomb': 'too_large',
    deep: 'too_large',
  }
  const passing = { busy: 'rate_limited', broken: 'site_error', 'bad-gzip': 'unreachable', 'hang-up': 'unreachable' }
  for (const [path, reason] of Object.entries({ ...lasting, ...passing })) {
    it(`${path}: ${reason}`, async () => {
      const url = `${site.url}/${path}`
      await assert.rejects(importer.readUrl(url), { name: 'ImportFailure', reason, url, isPassing: path in passing })
    })
  }

  it('names the page that refused, not the link that led there', async () => {
    await assert.rejects(importer.readUrl(`${site.url}/to-challenge`), {
      reason: 'refused',
      url: `${site.url}/challenge`,
    })
  })

  it('keeps the title of a page without a recipe', async () => {
    await assert.rejects(importer.readUrl(`${site.url}/no-recipe.html`), { reason: 'no_recipe', title: 'About us' })
  })

  for (const path of ['drip', 'silent']) {
    it(`${path}: too_slow`, async () => {
      const impatient = createFetcher({ importHosts: [site.host], deadlineMs: 100 })
      await assert.rejects(impatient.fetchPage(`${site.url}/${path}`), { reason: 'too_slow', isPassing: true })
    })
  }

  it('stops reading a page at the deadline', async t => {
    const impatient = createImporter({ fetcher, readingDeadlineMs: 1 })
    t.after(impatient.close)
    await assert.rejects(impatient.readHtml(site.url, '<p>2 g</p>'.repeat(150_000)), { reason: 'too_slow' })
  })

  it('answers for a good page beside bad ones', async () => {
    const paths = ['deep', 'endless', 'gzip-bomb', 'gzip']
    const results = await Promise.allSettled(paths.map(path => importer.readUrl(`${site.url}/${path}`)))
    assert.deepEqual(
      results.map(result => result.status),
      ['rejected', 'rejected', 'rejected', 'fulfilled'],
    )
  })

  for (const [path, reason] of Object.entries({ endless: 'too_large', 'lentil-soup.html': 'not_a_page' })) {
    it(`${path} as a picture: ${reason}`, () => assert.rejects(fetcher.fetchPicture(`${site.url}/${path}`), { reason }))
  }
})

describe('the address guard', () => {
  const { port } = new URL(inner.url)
  const lookup = (name, { all }, answer) =>
    all ? answer(null, [{ address: '127.0.0.1', family: 4 }]) : answer(null, '127.0.0.1', 4)
  const guarded = createFetcher({ importHosts: null, lookup })

  async function refuses(attempt) {
    await assert.rejects(attempt, { reason: 'private_address', isPassing: false })
    assert.deepEqual(inner.requests, [])
  }

  const origins = {
    'a private address': 'http://127.0.0.1',
    'the same as one number': 'http://2130706433',
    'the same within IPv6': 'http://[::ffff:127.0.0.1]',
    'a name that resolves to one': 'http://kitchen.example',
    'the same over TLS': 'https://kitchen.example',
  }
  for (const [name, origin] of Object.entries(origins)) {
    it(`refuses ${name}`, async () => {
      await refuses(guarded.fetchPage(`${origin}:${port}/lentil-soup.html`))
      await refuses(guarded.fetchPicture(`${origin}:${port}/lentil-soup.jpg`))
    })
  }

  it('refuses a host that IMPORT_HOSTS leaves out', () => refuses(fetcher.fetchPage(`${inner.url}/lentil-soup.html`)))

  it('checks every hop of a redirect', () => refuses(fetcher.fetchPage(`${site.url}/to-inner`)))
})
