package: api
output: internal/httpapi/api/api.gen.go
generate:
  echo5-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # Operations with this tag need the raw request, so they are registered as plain Echo routes.
  exclude-tags: [echoRoute]
  skip-prune: true
