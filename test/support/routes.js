/** Every route of the API, as `{name: 'GET /recipes/:id', method, path, operation}`, from its OpenAPI document. */
export function routesOf(app) {
  return Object.entries(app.swagger().paths).flatMap(([template, operations]) =>
    Object.entries(operations).map(([method, operation]) => {
      const path = template.replace(/\{(\w+)\}/g, ':$1')
      return { name: `${method.toUpperCase()} ${path}`, method, path, operation }
    }),
  )
}
