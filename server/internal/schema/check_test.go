package schema

import (
	"encoding/json"
	"maps"
	"math"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"
)

var (
	exampleByFormat  = map[string]string{"uuid": "abcdef00-0000-4000-8000-000000000000", "date": "2027-01-10", "email": "a@example.com"}
	exampleByPattern = map[string]string{"^[A-Z]{2}$": "FR", "^[A-Z]{3}$": "EUR", "^[0-9]{8}$": "01234567"}
)

// createExample returns a value that meets schema.
func createExample(schema *openapi3.Schema) any {
	switch {
	case schema.Enum != nil:
		return schema.Enum[0]
	case schema.Pattern != "":
		return exampleByPattern[schema.Pattern]
	case exampleByFormat[schema.Format] != "":
		return exampleByFormat[schema.Format]
	case schema.Type.Is(openapi3.TypeString):
		return "Lisianthus"
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeArray):
		return []any{createExample(schema.Items.Value)}
	case schema.Type.Is(openapi3.TypeObject):
		object := map[string]any{}
		for name, reference := range schema.Properties {
			object[name] = createExample(reference.Value)
		}
		return object
	default:
		return 1.0
	}
}

// listVariants returns values that differ from the example in one position, around every limit.
func listVariants(schema *openapi3.Schema) []any {
	example := createExample(schema)
	variants := append([]any{example, nil, false, "", "fr", 0.0, 1.5, -1.0, []any{}, map[string]any{}}, schema.Enum...)
	for _, limit := range []*float64{schema.Min, schema.Max} {
		if limit != nil {
			variants = append(variants, *limit, *limit-1, *limit+1, math.Nextafter(*limit, math.Inf(1)))
		}
	}
	for _, length := range []int{int(schema.MinLength), int(getLimit(schema.MaxLength, 0))} { //nolint:gosec // Small limits.
		for _, nearLength := range []int{max(length-1, 0), length, length + 1} {
			variants = append(variants, strings.Repeat("é", nearLength))
		}
	}
	if items, isArray := example.([]any); isArray {
		maxItems := int(*schema.MaxItems) //nolint:gosec // A small limit.
		variants = append(variants, slices.Repeat(items, maxItems), slices.Repeat(items, maxItems+1))
		for _, item := range listVariants(schema.Items.Value) {
			variants = append(variants, []any{items[0], item})
		}
	}
	if object, isObject := example.(map[string]any); isObject {
		variants = append(variants, replaceProperty(object, "unknown", 1.0))
		for name, reference := range schema.Properties {
			incomplete := maps.Clone(object)
			delete(incomplete, name)
			variants = append(variants, incomplete)
			for _, value := range listVariants(reference.Value) {
				variants = append(variants, replaceProperty(object, name, value))
			}
		}
	}
	return variants
}

func replaceProperty(object map[string]any, name string, value any) map[string]any {
	object = maps.Clone(object)
	object[name] = value
	return object
}

func TestVerdictsMatchThoseOfKinOpenAPI(t *testing.T) {
	validator := createValidator(t)
	formats := map[string]openapi3.StringFormatValidator{}
	for format := range exampleByFormat {
		formats[format] = openapi3.NewCallbackValidator(formatValidators[format])
	}
	for name, reference := range loadContract(t).Components.Schemas {
		require.NoError(t, reference.Value.VisitJSON(createExample(reference.Value)), name)
		for _, value := range listVariants(reference.Value) {
			document, err := json.Marshal(value)
			require.NoError(t, err)

			expected := reference.Value.VisitJSON(value, openapi3.WithStringFormatValidators(formats))
			actual := validator.Validate(name, document)

			require.Equalf(t, expected == nil, actual == nil, "%s %.300s\nkin-openapi: %.300v\nvalidator: %v", name, document, expected, actual)
		}
	}
}

func FuzzAcceptedDocumentIsValidJSON(f *testing.F) {
	validator, err := NewValidator()
	require.NoError(f, err)
	f.Add([]byte(`{"name":"Ros\u00e9","kind":"base","labourMinutes":5,"priceOverrideHT":null,"vatRate":5.5,` +
		`"lines":[{"itemId":"abcdef00-0000-4000-8000-000000000000","subCompositionId":null,"qty":1e1}]}`))

	f.Fuzz(func(t *testing.T, document []byte) {
		if validator.Validate("Composition", document) == nil {
			require.True(t, json.Valid(document))
		}
	})
}
