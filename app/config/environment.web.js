export const serverUrl = window.location.origin

export const APP_BASE_PATH = 'app'
