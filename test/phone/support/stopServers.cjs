module.exports = () => globalThis.servers.disconnect()
