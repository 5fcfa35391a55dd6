import { sql } from 'kysely'

import { Refusal } from '../http/errors.js'
import { DAY, HOUR, instantAfter, MINUTE, SECOND } from '../time.js'
import { digestOf } from '../tokens.js'

const RATES = {
  accountSignInFailures: { most: 10, per: MINUTE, message: 'Too many wrong passwords (10 a minute). Wait a minute.' },
  addressSignInFailures: { most: 60, per: MINUTE, message: 'Too many failed sign-ins (60 a minute). Wait a minute.' },
  resetMails: { most: 5, per: HOUR, message: 'You can ask for 5 reset links an hour. Look in your spam folder too.' },
  imports: { most: 60, per: MINUTE, message: 'You can import 60 pages a minute. Wait a moment.' },
  pictures: { most: 120, per: MINUTE, message: 'You can add 120 pictures a minute. Wait a moment.' },
  boardCalls: { most: 60, per: MINUTE, message: 'You can call on Pinterest 60 times a minute. Wait a moment.' },
  friendRequests: { most: 100, per: DAY, message: 'You can send 100 requests and invites a day. Try again tomorrow.' },
  reports: { most: 100, per: DAY, message: 'You can send 100 reports a day. Try again tomorrow.' },
}

/**
 * Counts in the database, so that servers share their counters. A subject is a user's id, an e-mail address or a network
 * address, and only its digest is stored. A counter starts with the first use and lasts for the rate's period.
 */
export function createRateLimiter({ now, isOn }) {
  function tooFast(rate, expiresAt) {
    const retryAfter = Math.ceil((Date.parse(expiresAt) - Date.parse(now())) / SECOND)
    return new Refusal(429, 'too_fast', RATES[rate].message, { retryAfter })
  }

  return {
    /** Counts one use, and refuses it if it is one too many. */
    async count(db, rate, subject) {
      if (!isOn) return

      const isOver = sql`"rateCounters"."expiresAt" <= ${now()}`
      const { count, expiresAt } = await db
        .insertInto('rateCounters')
        .values({ subject: digestOf(subject), rate, count: 1, expiresAt: instantAfter(now(), RATES[rate].per) })
        .onConflict(clash =>
          clash.columns(['subject', 'rate']).doUpdateSet({
            count: sql`case when ${isOver} then 1 else "rateCounters".count + 1 end`,
            expiresAt: sql`case when ${isOver} then excluded."expiresAt" else "rateCounters"."expiresAt" end`,
          }),
        )
        .returning(['count', 'expiresAt'])
        .executeTakeFirst()
      if (count > RATES[rate].most) throw tooFast(rate, expiresAt)
    },

    /** Refuses if the allowance is used up, without counting. */
    async check(db, rate, subject) {
      if (!isOn) return

      const usedUp = await db
        .selectFrom('rateCounters')
        .select('expiresAt')
        .where('subject', '=', digestOf(subject))
        .where('rate', '=', rate)
        .where('count', '>=', RATES[rate].most)
        .where('expiresAt', '>', now())
        .executeTakeFirst()
      if (usedUp) throw tooFast(rate, usedUp.expiresAt)
    },

    async forget(db, subjects) {
      await db.deleteFrom('rateCounters').where('subject', 'in', subjects.map(digestOf)).execute()
    },
  }
}
