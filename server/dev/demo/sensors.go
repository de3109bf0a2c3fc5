package demo

import (
	"context"
	"time"

	"alcove/server/internal/model"
	"alcove/server/internal/occupancy"
)

// Each sensor is occupied for three periods and then vacant for one, in turn with the others.
const (
	sensorPeriod      = 5 * time.Minute
	sensorPeriodCount = 4
)

var sensorSpaceKeys = []string{
	"anchor", "quay", "desk-1-03", "desk-1-10",
	"cove", "desk-2-09", "desk-2-16", "desk-2-23",
	"delta", "reef", "desk-3-04", "desk-3-12",
}

// reportSensorReadings acts as the sensor gateway of the demo office.
func (seeder *Seeder) reportSensorReadings(ctx context.Context) error {
	periodIndex := int(seeder.app.Clock.Now().Unix() / int64(sensorPeriod.Seconds()))
	inputs := make([]occupancy.ReadingInput, len(sensorSpaceKeys))
	for index, key := range sensorSpaceKeys {
		inputs[index] = occupancy.ReadingInput{
			SpaceReference: occupancy.SpaceReference{SpaceKey: key},
			Occupied:       (periodIndex+index)%sensorPeriodCount != 0,
		}
	}
	gateway := model.Actor{OrganisationID: seeder.employee.OrganisationID, APIKeyScope: model.ScopeSensor}
	_, err := seeder.app.Occupancy.RecordReadings(ctx, gateway, inputs)
	return err
}
