package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/model"
)

var retiredItemFiles = replaceInManifest("unit: pot", "unit: pot, active: no")

func TestImport_RetiresServiceItem(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(nil)

	report := fixture.importFiles(retiredItemFiles)

	assert.Equal(t, []string{"deactivated service item mill/tea"}, listChanges(report))
	assert.False(t, getRow[model.ServiceItem](fixture, "key", "tea").Active)
}

func TestImport_DoesNotListRetiredServiceItemAsMissing(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(retiredItemFiles)

	report := fixture.importFiles(replaceInManifest("- { key: tea, kind: catering, name: Tea, unit: pot }", ""))

	assert.Empty(t, report.Changes)
}
