package schema

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
)

func createValidator(t *testing.T) *Validator {
	t.Helper()
	validator, err := LoadValidator()
	require.NoError(t, err)
	return validator
}

func loadContract(t *testing.T) *openapi3.T {
	t.Helper()
	contract, err := openapi3.NewLoader().LoadFromData(api.Specification)
	require.NoError(t, err)
	return contract
}

func TestContractIsValidOpenAPI(t *testing.T) {
	assert.NoError(t, loadContract(t).Validate(t.Context()))
}

func TestEveryRecordTypeHasAClosedSchemaWithAllFieldsRequired(t *testing.T) {
	schemas := loadContract(t).Components.Schemas

	for _, value := range schemas["RecordType"].Value.Enum {
		recordType := value.(string)
		reference := schemas[strings.ToUpper(recordType[:1])+recordType[1:]]

		require.NotNil(t, reference, recordType)
		assert.False(t, *reference.Value.AdditionalProperties.Has, recordType)
		assert.ElementsMatch(t, slices.Collect(maps.Keys(reference.Value.Properties)), reference.Value.Required, recordType)
	}
}

func TestErrorNamesTheFieldAndNotItsValue(t *testing.T) {
	document := `{"supplierId":null,"status":"draft","lines":[{"itemId":"private","qty":1}],"createdAt":0,"sentAt":null,"eventId":null}`

	_, err := createValidator(t).DecodeObject("Order", []byte(document))

	require.ErrorContains(t, err, "Order/lines/0/itemId")
	assert.NotContains(t, err.Error(), "private")
}

func TestMalformedDocumentIsRefused(t *testing.T) {
	validator := createValidator(t)

	for _, document := range []string{
		``, `{`, `{"password"`, `{"password":`, `{"password":"a"`, `{"password":"a",}`, `{"password":"a"]`, `{"password" "a"}`, `{1:"a"}`,
		`{"password":"a"}{}`, `{"password":"a"}x`, `{"password":"a","p\u0061ssword":"b"}`,
		`{"password":"\u0000"}`, `{"password":"\\\u0000"}`, `{"password":1e999}`, `null`,
		`{"password":"\ud83c"}`, "{\"password\":\"\xff\"}",
	} {
		_, err := validator.DecodeObject("DeleteAccountRequest", []byte(document))

		assert.Error(t, err, document)
	}
}

func TestEscapesAndWhitespaceAreAccepted(t *testing.T) {
	document := " {\n" + `"p\u0061ssword" : "\\u0000 \ud83c\udf3c" } `

	fields, err := createValidator(t).DecodeObject("DeleteAccountRequest", []byte(document))

	require.NoError(t, err)
	assert.Equal(t, `\u0000 🌼`, fields["password"])
}

func TestErrorDoesNotQuoteAnyKindOfInvalidValue(t *testing.T) {
	for _, document := range []string{
		`{"email":"a@example.com","code":"private1","newPassword":"long enough"}`,
		`{"email":"a@example.com","code":"01234567","newPassword":"private"}`,
		`{"email":"a@example.com","code":"01234567","newPassword":["private"]}`,
		`{"email":"a@example.com","code":"01234567","newPassword":"private\ud83c"}`,
	} {
		_, err := createValidator(t).DecodeObject("ConfirmPasswordResetRequest", []byte(document))

		require.Error(t, err, document)
		assert.NotContains(t, err.Error(), "private")
	}
}

func TestUUIDMustBeCanonical(t *testing.T) {
	const id = "abcdef00-0000-4000-8000-000000000000"

	require.NoError(t, validateUUID(id))
	for _, invalid := range []string{"", strings.ToUpper(id), strings.ReplaceAll(id, "-", ""), "{" + id + "}", "g" + id[1:]} {
		assert.Error(t, validateUUID(invalid), invalid)
	}
}

func TestDateMustBeOnTheCalendar(t *testing.T) {
	require.NoError(t, validateDate("2028-02-29"))
	for _, invalid := range []string{"2027-02-29", "2027-1-5", "2027-01-05T00:00:00Z"} {
		assert.Error(t, validateDate(invalid), invalid)
	}
}

func TestEmailMustBeOneBareAddress(t *testing.T) {
	require.NoError(t, validateEmail(" Elise+shop@Example.com "))
	for _, invalid := range []string{"elise", "Elise <a@example.com>", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		assert.Error(t, validateEmail(invalid), invalid)
	}
}
