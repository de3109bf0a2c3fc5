package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server"
	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
)

type declaredOperation struct {
	*openapi3.Operation
	method, path string
}

// listOperations returns the operations of openapi.yaml that have one of accessLevels.
func listOperations(t *testing.T, accessLevels ...string) []declaredOperation {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	require.NoError(t, err)
	var operations []declaredOperation
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if slices.Contains(accessLevels, fmt.Sprint(operation.Extensions["x-access"])) {
				operations = append(operations, declaredOperation{operation, method, path})
			}
		}
	}
	return operations
}

// sendValidRequest sends a request for operation that passes validation.
func sendValidRequest(t *testing.T, client *apptest.Client, operation declaredOperation, pathValues map[string]string) apptest.Response {
	t.Helper()
	path := operation.path
	for name, value := range pathValues {
		path = strings.ReplaceAll(path, "{"+name+"}", url.PathEscape(value))
	}
	require.NotContains(t, path, "{", "createPathValues has no value for a parameter")
	sample := sampleRequests[operation.OperationID]
	return client.Send(operation.method, path+sample.query, sample.body)
}

func TestOpenAPIDocument_IsValid(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	require.NoError(t, err)

	assert.NoError(t, document.Validate(t.Context()))
}

func TestOperations_RefuseAnonymousCaller(t *testing.T) {
	fixture := apptest.NewFixture(t)
	pathValues := createPathValues(t, fixture)

	for _, operation := range listOperations(t, "signedIn", "licensed", "manager") {
		response := sendValidRequest(t, fixture.NewClient(""), operation, pathValues)

		assert.Equal(t, http.StatusUnauthorized, response.Code, operation.OperationID)
	}
}

func TestOperations_RefuseOrganisationWithoutLicence(t *testing.T) {
	fixture := apptest.NewFixture(t)
	pathValues := createPathValues(t, fixture)
	fixture.UpdateColumn(&fixture.Organisation, "licence_expires", "2026-12-31")

	for _, operation := range listOperations(t, "licensed", "manager") {
		response := sendValidRequest(t, fixture.SignIn(fixture.Manager), operation, pathValues)

		assert.Equal(t, api.ErrorCodeNoActiveLicence, response.GetErrorCode(http.StatusForbidden), operation.OperationID)
	}
}

func TestOperations_RefuseEmployeeOnlyWhenForManagers(t *testing.T) {
	fixture := apptest.NewFixture(t)

	for _, operation := range listOperations(t, "signedIn", "licensed", "manager") {
		response := sendValidRequest(t, fixture.SignIn(fixture.Employee), operation, createPathValues(t, fixture))

		isForManagers := operation.Extensions["x-access"] == "manager"
		assert.Equal(t, isForManagers, response.Code == http.StatusForbidden, operation.OperationID)
		assert.NotContains(t, []int{http.StatusUnauthorized, http.StatusNotFound, http.StatusInternalServerError},
			response.Code, operation.OperationID)
	}
}

func TestOperations_HideIDsOfOtherOrganisation(t *testing.T) {
	fixture := apptest.NewFixture(t)
	pathValues := createPathValues(t, fixture)
	client := fixture.SignIn(fixture.CreateOtherOrganisationManager())

	for _, operation := range listOperations(t, "signedIn", "licensed", "manager") {
		if !strings.Contains(operation.path, "{") {
			continue
		}
		response := sendValidRequest(t, client, operation, pathValues)

		assert.Equal(t, http.StatusNotFound, response.Code, "%s: %s", operation.OperationID, response.Body)
	}
}
