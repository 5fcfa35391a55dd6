import { reaction } from 'mobx'

import RequestFailure from '../api/RequestFailure'
import { identifyInReports, reportFault } from '../platform/crashReports'

/** Tells crash reports who is signed in, and of faults that stop a sync. Returns a function that stops it. */
export default function reportCrashes(session) {
  const stoppers = [
    reaction(() => session.account?.me.id ?? null, identifyInReports, { fireImmediately: true }),
    reaction(
      () => session.account?.sync.failure,
      failure => failure && !(failure instanceof RequestFailure) && reportFault(failure, 'A sync failed'),
    ),
  ]
  return () => stoppers.forEach(stop => stop())
}
