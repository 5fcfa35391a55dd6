import ForgotPassword from '../account/ForgotPassword'
import ResetPassword from '../account/ResetPassword'
import Settings from '../account/Settings'
import SignIn from '../account/SignIn'
import SignUp from '../account/SignUp'

// A reset mail may be opened on a device that is still signed in.
const resetRoutes = [
  { name: 'ForgotPassword', component: ForgotPassword, title: 'Reset your password', path: 'forgot-password' },
  { name: 'ResetPassword', component: ResetPassword, title: 'Choose a new password', path: 'reset-password' },
]

export const signedOutRoutes = [
  { name: 'SignIn', component: SignIn, title: 'Sign in', path: 'sign-in' },
  { name: 'SignUp', component: SignUp, title: 'Sign up', path: 'sign-up' },
  ...resetRoutes,
]

export const accountRoutes = [
  { name: 'Settings', component: Settings, title: 'Settings', path: 'settings', rises: true },
  ...resetRoutes,
]
