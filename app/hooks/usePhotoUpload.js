import { useState } from 'react'

import { LIMITS } from '../../domain/limits'
import RequestFailure from '../api/RequestFailure'
import { useAccount } from '../context/AccountContext'
import { pickPhoto } from '../platform/photoLibrary'

const AS_BYTES = { headers: { 'Content-Type': 'application/octet-stream' } }

const UNREADABLE = { isRefusal: true, message: 'That file is not a picture that can be read' }
const TOO_LARGE = { isRefusal: true, message: `A picture can be ${LIMITS.pictureBytes / 2 ** 20} MB at most` }

/** Picks a photo and uploads it, then calls `onUploaded(url)`. After a `failure`, `retry` sends the same photo again. */
export default function usePhotoUpload(onUploaded) {
  const { client } = useAccount()
  const [state, setState] = useState({})

  async function upload(bytes) {
    if (bytes.byteLength > LIMITS.pictureBytes) return setState({ failure: TOO_LARGE })

    setState({ isUploading: true })
    try {
      const { url } = await client.post('/images', bytes, AS_BYTES)
      await onUploaded(url)
      setState({})
    } catch (failure) {
      if (!(failure instanceof RequestFailure)) throw failure
      setState({ failure, retry: () => upload(bytes) })
    }
  }

  async function choose() {
    const { bytes, ...withoutPhoto } = await pickPhoto().catch(() => ({ failure: UNREADABLE }))
    if (bytes) await upload(bytes)
    else setState(withoutPhoto)
  }

  return { ...state, choose }
}
