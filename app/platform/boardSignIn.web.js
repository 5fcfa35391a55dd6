export const RETURN_APP = 'web'

// In this tab, since a new one opened after a request would be blocked as a pop-up.
export const openSignInPage = url => window.location.assign(url)
