import { parseArgs } from 'node:util'

import { SetupError } from '../SetupError.js'

/** Makes a command's `run(args)`, which answers --help, refuses what it does not take, and else calls `act`. */
export function command({ help, options, mostArguments = 0 }, act) {
  const misuse = problem => new SetupError(`${problem}\n\n${help}`)

  function parse(args) {
    try {
      return parseArgs({ args, allowPositionals: true, options: { ...options, help: { type: 'boolean', short: 'h' } } })
    } catch (error) {
      throw misuse(error.message.split('. ')[0])
    }
  }

  return async args => {
    const { values, positionals } = parse(args)
    if (values.help) return console.log(help)
    if (positionals.length > mostArguments) throw misuse('There are too many arguments')
    await act({ values, positionals, misuse })
  }
}
