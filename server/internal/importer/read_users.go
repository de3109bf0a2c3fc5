package importer

import "alcove/server/internal/model"

var usersSchema = tableSchema{
	file:            "users.csv",
	requiredColumns: []string{"email", "display_name"},
	optionalColumns: []string{"role", "active"},
}

func (source *source) readUsers() (users []userEntry) {
	emails := uniqueIndex{}
	parseRole := newEnumParser(model.RoleEmployee, model.RoleManager)
	for record := range source.readTable(usersSchema) {
		user := userEntry{
			location:    record.location,
			email:       getRequired(record, "email", parseEmail),
			displayName: getRequired(record, "display_name", parseText),
			role:        getOptional(record, "role", parseRole, model.RoleEmployee),
			isActive:    getOptional(record, "active", parseBoolean, true),
		}
		emails.add(record, "email", user.email)
		users = append(users, user)
	}
	return users
}
