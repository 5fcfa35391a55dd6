import SignIn from '../account/SignIn'
import SignUp from '../account/SignUp'

export const signedOutRoutes = [
  { name: 'SignIn', component: SignIn, title: 'Sign in', path: 'sign-in' },
  { name: 'SignUp', component: SignUp, title: 'Sign up', path: 'sign-up' },
]

export const accountRoutes = []
