package calendar

import (
	"fmt"
	"maps"
	"slices"
	"time"

	ics "github.com/arran4/golang-ical"

	"alcove/server/internal/localtime"
)

var timeProperties = []ics.ComponentProperty{
	ics.ComponentPropertyDtStart, ics.ComponentPropertyDtEnd, ics.ComponentPropertyRecurrenceId,
	ics.ComponentPropertyRdate, ics.ComponentPropertyExdate,
}

// normalizeTimezones gives every time of event an IANA zone. Without one, the library would
// read it in the zone of the server.
func normalizeTimezones(event *ics.VEvent, calendar *ics.Calendar, building *time.Location) error {
	for index := range event.Properties {
		property := &event.Properties[index]
		if !slices.Contains(timeProperties, ics.ComponentProperty(property.IANAToken)) {
			continue
		}
		location := building
		if names := property.ICalParameters["TZID"]; len(names) > 0 {
			if location = resolveTimezone(names[0], calendar, building); location == nil {
				return fmt.Errorf("time zone %q is not known and differs from %s", names[0], building)
			}
		}
		property.ICalParameters = map[string][]string{
			"TZID": {location.String()}, "VALUE": property.ICalParameters["VALUE"], "RANGE": property.ICalParameters["RANGE"],
		}
	}
	return nil
}

// resolveTimezone reads IANA and Windows names. Outlook's "Customized Time Zone" and the like
// resolve to the zone of the building when their definition has the same offsets.
func resolveTimezone(name string, calendar *ics.Calendar, building *time.Location) *time.Location {
	if location, err := localtime.LoadLocation(name); err == nil && name != "Local" {
		return location
	}
	if location := ics.WindowsTimezoneToIANA(name); location != nil {
		return location
	}
	for _, definition := range calendar.Timezones() {
		id := definition.GetProperty(ics.ComponentPropertyTzid)
		if id != nil && id.Value == name && maps.Equal(listDefinedOffsets(definition), listCurrentOffsets(building)) {
			return building
		}
	}
	return nil
}

func listDefinedOffsets(definition *ics.VTimezone) map[string]bool {
	offsets := map[string]bool{}
	for _, period := range definition.Components {
		for _, property := range period.UnknownPropertiesIANAProperties() {
			if property.IANAToken == string(ics.PropertyTzoffsetto) {
				offsets[property.Value] = true
			}
		}
	}
	return offsets
}

func listCurrentOffsets(location *time.Location) map[string]bool {
	offsets := map[string]bool{}
	for _, month := range []time.Month{time.January, time.July} {
		offsets[time.Date(time.Now().Year(), month, 1, 0, 0, 0, 0, location).Format("-0700")] = true
	}
	return offsets
}
