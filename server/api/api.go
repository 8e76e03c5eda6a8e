// Package api holds the OpenAPI contract and the code generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Specification is the text of openapi.yaml.
//
//go:embed openapi.yaml
var Specification []byte
