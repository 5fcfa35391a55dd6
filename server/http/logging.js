const EMAIL_ADDRESS = /[^\s@<>"'(/]+@[^\s@<>"')/]+/g

/** Only failures are logged. Of an error, only what cannot hold a row or an address is kept. */
export function loggerOptions(stream = process.stderr) {
  const withoutAddresses = text => text?.replace(EMAIL_ADDRESS, '[address]')

  return {
    level: 'warn',
    stream,
    serializers: {
      err: ({ name, code, message, stack }) => ({
        name,
        code,
        message: withoutAddresses(message),
        stack: withoutAddresses(stack),
      }),
      req: ({ method }) => ({ method }),
    },
  }
}
