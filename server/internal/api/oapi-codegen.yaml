package: api
output: api.gen.go
generate:
  models: true
  std-http-server: true
  embedded-spec: true
output-options:
  # Pages, files and probes are not JSON operations; httpapi routes them itself.
  exclude-tags: [site]
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [PDF, USD]
