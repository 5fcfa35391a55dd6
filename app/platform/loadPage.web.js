/** A browser lets no page read another site's. */
export default async function loadPage() {
  return null
}
