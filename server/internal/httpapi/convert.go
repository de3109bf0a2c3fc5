package httpapi

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// convertItems never returns nil, so an empty list is encoded as [].
func convertItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// omitZero returns nil for the zero value, which leaves the field out of the response.
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// getOrZero returns the zero value for an omitted request field.
func getOrZero[Value any](pointer *Value) Value {
	if pointer == nil {
		var zero Value
		return zero
	}
	return *pointer
}

func fromOptionalDate(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}
