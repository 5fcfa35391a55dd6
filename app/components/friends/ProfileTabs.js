import EmptyState from '../core/EmptyState'
import ScrollBody from '../core/ScrollBody'
import TopTabs from '../core/TopTabs'
import SharedCollections from './SharedCollections'
import SharedPlan from './SharedPlan'
import SharedRecipes from './SharedRecipes'

const NO_FAVOURITES = {
  icon: 'heart-outline',
  title: 'No favourites yet',
  message: 'Every saved recipe is under Recipes.',
}

const NO_RECIPES = {
  icon: 'book-open-page-variant-outline',
  title: 'No recipes yet',
  message: 'Saved and written recipes will be here.',
}

/** All that a friend shares. */
export default function ProfileTabs({ person, isPlanVisible }) {
  const plan = isPlanVisible ? (
    <SharedPlan personId={person.id} />
  ) : (
    <ScrollBody>
      <EmptyState
        icon='lock-outline'
        title='This plan is private'
        message={`${person.displayName} still shares favourites, collections and recipes.`}
      />
    </ScrollBody>
  )
  const favourites = (
    <SharedRecipes
      personId={person.id}
      filter={{ favourites: true }}
      searchLabel='Search favourites'
      empty={NO_FAVOURITES}
    />
  )
  const recipes = <SharedRecipes personId={person.id} searchLabel='Search these recipes' empty={NO_RECIPES} />

  return (
    <TopTabs
      firstKey={isPlanVisible ? 'plan' : 'favourites'}
      tabs={[
        { key: 'plan', title: 'This week', content: plan },
        { key: 'favourites', title: 'Favourites', content: favourites },
        { key: 'collections', title: 'Collections', content: <SharedCollections personId={person.id} /> },
        { key: 'recipes', title: 'Recipes', content: recipes },
      ]}
    />
  )
}
