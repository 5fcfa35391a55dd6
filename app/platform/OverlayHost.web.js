// In a browser an overlay is a Modal, which needs no host.
export { Fragment as default } from 'react'
