package importer

import (
	"fmt"
	"reflect"
	"slices"
	"strings"

	"gorm.io/gorm/schema"
)

// Action is what an import did with a row.
type Action string

// The actions. A missing row is stored but not in the files, and stays as it is.
const (
	ActionCreated     Action = "created"
	ActionChanged     Action = "changed"
	ActionReactivated Action = "reactivated"
	ActionDeactivated Action = "deactivated"
	ActionMissing     Action = "missing"
)

var (
	actions = []Action{ActionCreated, ActionChanged, ActionReactivated, ActionDeactivated, ActionMissing}
	// activationFields are the model fields that retire a user, a space or a service item.
	activationFields = []string{"Active", "Bookable"}
)

// Change is the action on one row.
type Change struct {
	Action Action
	Kind   string
	Key    string
	// Fields names what changed in an existing row.
	Fields []string
}

func (change Change) String() string {
	text := fmt.Sprintf("%-11s %s %s", change.Action, change.Kind, change.Key)
	if len(change.Fields) > 0 {
		text += " (" + strings.Join(change.Fields, ", ") + ")"
	}
	return escapeControlCharacters(text)
}

// Report is the result of an import.
type Report struct {
	Changes        []Change
	UnchangedCount int
	Warnings       []Problem
}

// String lists the changes and warnings, a line each, and ends with the totals.
func (report Report) String() string {
	var text strings.Builder
	counts := map[Action]int{}
	for _, change := range report.Changes {
		fmt.Fprintln(&text, change)
		counts[change.Action]++
	}
	for _, warning := range report.Warnings {
		fmt.Fprintln(&text, "warning:", warning)
	}
	for _, action := range actions {
		fmt.Fprintf(&text, "%d %s, ", counts[action], action)
	}
	fmt.Fprintf(&text, "%d unchanged", report.UnchangedCount)
	return text.String()
}

// describeChange compares two versions of a model struct.
func describeChange[Row any](stored, updated Row) (action Action, fields []string) {
	action = ActionChanged
	storedValue := reflect.ValueOf(stored)
	for field, value := range reflect.ValueOf(updated).Fields() {
		switch {
		case field.Name == "SearchName" || reflect.DeepEqual(storedValue.FieldByIndex(field.Index).Interface(), value.Interface()):
			continue
		case !slices.Contains(activationFields, field.Name):
			fields = append(fields, formatFieldName(field.Name))
		case value.Bool():
			action = ActionReactivated
		default:
			action = ActionDeactivated
		}
	}
	return action, slices.Compact(fields)
}

// formatFieldName returns the name by which the operator knows a model field.
func formatFieldName(name string) string {
	if strings.HasPrefix(name, "Plan") {
		return "plan"
	}
	return strings.TrimSuffix(schema.NamingStrategy{}.ColumnName("", name), "_id")
}
