package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/importer"
)

func renderFirstPreview(t *testing.T, overrides files) importer.Preview {
	t.Helper()
	previews, err := readOffice(t, overrides).RenderPreviews()
	require.NoError(t, err)
	return previews[0]
}

func TestRenderPreviews_LabelsGridInPlanCoordinates(t *testing.T) {
	preview := renderFirstPreview(t, nil)

	assert.Regexp(t, `<text [^>]*x="1900"[^>]*>1900</text>`, preview.SVG)
}

func TestRenderPreviews_DrawsMarkerWithNameAsText(t *testing.T) {
	preview := renderFirstPreview(t, files{"spaces.csv": spacesHeader + "\na,ground,desk,<b>R&D,30,40"})

	assert.Contains(t, preview.SVG, `<circle cx="30" cy="40"`)
	assert.Contains(t, preview.SVG, ">&lt;b&gt;R&amp;D</text>")
}

func TestRenderPreviews_KeepsPathSeparatorOutOfFileName(t *testing.T) {
	overrides := replaceInManifest("key: ground", "key: ../ground")
	overrides["spaces.csv"] = spacesHeader

	assert.Equal(t, "..%2Fground.preview.svg", renderFirstPreview(t, overrides).FileName)
}
