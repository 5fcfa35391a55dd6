import EmptyState from '../core/EmptyState'

export default function NoMatches({ query }) {
  return (
    <EmptyState
      icon='magnify'
      title='Nothing found'
      message={`Nothing here matches “${query}”. Try fewer words, or an ingredient.`}
    />
  )
}
