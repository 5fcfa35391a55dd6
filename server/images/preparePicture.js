import { LIMITS } from '../../domain/limits.js'
import { refused, tooLarge } from '../http/errors.js'

const LONG_SIDE = 1200
const THUMBNAIL_SHORT_SIDE = 240
const PHOTO_FORMATS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(format => `VipsForeignLoad${format}`)

let loading

// Loaded on first use: most requests never need it, and it is the largest part of the server's memory.
async function loadSharp() {
  const { default: sharp } = await import('sharp')
  sharp.cache(false)
  sharp.block({ operation: ['VipsForeignLoad'] })
  sharp.unblock({ operation: PHOTO_FORMATS })
  return sharp
}

/** A picture as it is kept: `{small, large}` JPEGs, upright, and with no metadata, so no location. */
export async function preparePicture(bytes) {
  const sharp = await (loading ??= loadSharp())
  const shrink = (image, side, fit) =>
    image.resize(side, side, { fit, withoutEnlargement: true }).jpeg({ quality: 80 }).toBuffer()

  try {
    const original = sharp(bytes, { limitInputPixels: LIMITS.picturePixels, autoOrient: true, failOn: 'error' })
    const large = await shrink(original.flatten({ background: 'white' }), LONG_SIDE, 'inside')
    return { large, small: await shrink(sharp(large), THUMBNAIL_SHORT_SIDE, 'outside') }
  } catch (error) {
    throw error.message.includes('pixel limit')
      ? tooLarge(`A picture can have ${LIMITS.picturePixels / 1e6} megapixels at most`)
      : refused('not_a_picture', 'That file is not a picture that can be read. Use a JPEG, PNG, WebP, AVIF or GIF.')
  }
}
