export const planRoutes = []
