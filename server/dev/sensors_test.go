package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/dev/demo"
	"alcove/server/internal/httpapi/api"
)

func TestDemoOffice_HasSensorsThatFollowTheClock(t *testing.T) {
	client := startServer(t).signIn(demo.EmployeeEmail, defaultPassword)

	client.setClock("2027-01-12T12:00:00Z")

	countsByOccupancy := map[bool]int{}
	for _, reading := range listItems[api.OccupancyReading](client, "/occupancy") {
		countsByOccupancy[reading.Occupied]++
	}
	assert.Equal(t, map[bool]int{true: 9, false: 3}, countsByOccupancy)
}
