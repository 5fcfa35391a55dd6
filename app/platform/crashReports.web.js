// Crashlytics has no web client, so reports are dropped.
export function identifyInReports() {}

export function reportFault() {}
