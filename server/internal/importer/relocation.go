package importer

// selectRelocatedSpaceKeys selects the spaces with a coming order or visit in a building that is no longer theirs.
const selectRelocatedSpaceKeys = `
	WITH own_buildings AS (SELECT id FROM buildings WHERE organisation_id = @organisationId)
	SELECT DISTINCT spaces.key FROM (
		SELECT building_id, booking_id FROM extra_orders
		WHERE building_id IN own_buildings AND deliver_at >= @now AND status <> 'cancelled'
		UNION ALL SELECT building_id, booking_id FROM visitors
		WHERE building_id IN own_buildings AND expected_at >= @now AND status = 'expected'
	) AS attachments
	JOIN bookings ON bookings.id = attachments.booking_id
	JOIN spaces ON spaces.id = bookings.space_id
	JOIN floors ON floors.id = spaces.floor_id
	WHERE floors.building_id <> attachments.building_id
	ORDER BY spaces.key`

// validateRelocations refuses a move to another building, of a space or of its floor, that would
// send visitors and deliveries to the old address.
func (run *importRun) validateRelocations() error {
	var spaceKeys []string
	err := run.tx.Raw(selectRelocatedSpaceKeys, map[string]any{"organisationId": run.organisationID, "now": run.clock.Now()}).
		Find(&spaceKeys).Error
	for _, key := range spaceKeys {
		run.problems.addf(Location{File: spacesSchema.file},
			"space %q has coming orders or visitors and cannot move to another building; close it in the app first, which cancels them", key)
	}
	return err
}
