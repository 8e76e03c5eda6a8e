package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    string:
      formats:
        # The default type refuses surrounding spaces, which the API ignores.
        email:
          type: string
