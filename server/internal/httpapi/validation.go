package httpapi

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	nethttpmiddleware "github.com/oapi-codegen/nethttp-middleware"

	"tierline.app/server/internal/api"
)

const maxBodyBytes = 4 << 10

// validateRequests passes to next only the requests that spec allows.
func validateRequests(spec *openapi3.T, next http.Handler) http.Handler {
	validator := nethttpmiddleware.OapiRequestValidatorWithOptions(spec, &nethttpmiddleware.Options{
		Options:              openapi3filter.Options{SkipSettingDefaults: true},
		ErrorHandlerWithOpts: writeValidationProblem,
	})(next)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		query, err := url.ParseQuery(r.URL.RawQuery)
		if err != nil {
			writeProblem(w, http.StatusBadRequest, fmt.Sprintf("query %.120q is malformed: %v", r.URL.RawQuery, err))
			return
		}
		// A client that fills in a template sends "nights=" for a filter that it does not use.
		maps.DeleteFunc(query, func(_ string, values []string) bool { return len(values) == 1 && values[0] == "" })

		normalized := r.Clone(r.Context())
		normalized.URL.RawQuery = query.Encode()
		normalized.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
		if r.Method == http.MethodHead {
			// The contract lists only GET, and net/http discards the body of the response.
			normalized.Method = http.MethodGet
		}
		validator.ServeHTTP(w, normalized)
	})
}

func writeValidationProblem(
	_ context.Context, err error, w http.ResponseWriter, r *http.Request, options nethttpmiddleware.ErrorHandlerOpts,
) {
	requestErr, isRequestErr := errors.AsType[*openapi3filter.RequestError](err)
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	switch {
	case errors.Is(err, routers.ErrMethodNotAllowed):
		w.Header().Set("Allow", listAllowedMethods(r.URL.Path))
		writeProblem(w, http.StatusMethodNotAllowed, fmt.Sprintf("path %.120q does not allow method %.20s", r.URL.Path, r.Method))
	case isTooLarge:
		writeProblem(w, http.StatusRequestEntityTooLarge, fmt.Sprintf("the request body exceeds %d bytes", maxBodyBytes))
	case !isRequestErr:
		writeProblem(w, http.StatusNotFound, fmt.Sprintf("path %.120q matches no route", r.URL.Path))
	case requestErr.Parameter == nil:
		writeProblem(w, http.StatusBadRequest, describeBodyError(requestErr))
	case requestErr.Parameter.In == openapi3.ParameterInPath:
		name := requestErr.Parameter.Name
		writeParameterProblem(w, name, options.MatchedRoute.PathParams[name], describeParameterError(requestErr))
	default:
		name := requestErr.Parameter.Name
		writeParameterProblem(w, name, joinQueryValues(r, name), describeParameterError(requestErr))
	}
}

func listAllowedMethods(path string) string {
	if path == "/analytics" {
		return http.MethodPost
	}
	return "GET, HEAD"
}

func describeParameterError(err *openapi3filter.RequestError) string {
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return schemaErr.Reason
	}
	return "expected one " + strings.Join(err.Parameter.Schema.Value.Type.Slice(), " or ")
}

func describeBodyError(err *openapi3filter.RequestError) string {
	schemaErr, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return err.Error()
	}
	if value, isText := schemaErr.Value.(string); isText && len(schemaErr.JSONPointer()) > 0 {
		return fmt.Sprintf("field %q has invalid value %.120q: %s", strings.Join(schemaErr.JSONPointer(), "."), value, schemaErr.Reason)
	}
	return fmt.Sprintf("the request body is invalid at /%s: %s", strings.Join(schemaErr.JSONPointer(), "/"), schemaErr.Reason)
}

// writeBindingProblem reports what the validator accepts but the generated
// code cannot bind, such as a repeated parameter.
func writeBindingProblem(w http.ResponseWriter, r *http.Request, err error) {
	if formatErr, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		writeParameterProblem(w, formatErr.ParamName, joinQueryValues(r, formatErr.ParamName), formatErr.Err.Error())
		return
	}
	writeProblem(w, http.StatusBadRequest, err.Error())
}

func joinQueryValues(r *http.Request, name string) string {
	return strings.Join(r.URL.Query()[name], ",")
}
