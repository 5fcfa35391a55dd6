/** Whether a press is the second half of a double tap or click, as the browser counts them. */
export const isSecondTap = event => event?.detail === 2
