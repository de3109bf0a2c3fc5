package photo_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"mime/multipart"
	"net/http"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
)

// exifOrientation6 is an APP1 segment that tells viewers to rotate the picture clockwise.
const exifOrientation6 = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

func uploadFile(t *testing.T, fixture *apptest.Fixture, path string, content []byte) apptest.Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("photo", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	client := fixture.SignIn(fixture.Employee)
	client.Header.Set("Content-Type", form.FormDataContentType())
	client.Header.Set("Idempotency-Key", "upload-1")
	return client.Post(path, &body)
}

// uploadAndDownload returns the file that the server stores for content.
func uploadAndDownload(t *testing.T, fixture *apptest.Fixture, content []byte) []byte {
	t.Helper()
	created := apptest.DecodeBody[api.Photo](uploadFile(t, fixture, "/spaces/"+fixture.CreateDesk().ID+"/photos", content), http.StatusCreated)
	return fixture.SignIn(fixture.Employee).Get(created.URL).Body.Bytes()
}

func createBlankJPEG(fixture *apptest.Fixture, width, height int) []byte {
	return fixture.EncodeJPEG(image.NewGray(image.Rect(0, 0, width, height)))
}

func addOrientation6(file []byte) []byte {
	return slices.Concat(file[:2], []byte(exifOrientation6), file[2:])
}

func listFiles(t *testing.T, pattern ...string) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(pattern...))
	require.NoError(t, err)
	return paths
}

func TestUpload_StoresRotatedPhotoUpright(t *testing.T) {
	fixture := apptest.NewFixture(t)

	stored := uploadAndDownload(t, fixture, addOrientation6(createBlankJPEG(fixture, 4000, 3000)))

	header, err := jpeg.DecodeConfig(bytes.NewReader(stored))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(1200, 1600), image.Pt(header.Width, header.Height))
}

func TestUpload_RemovesMetadata(t *testing.T) {
	fixture := apptest.NewFixture(t)

	stored := uploadAndDownload(t, fixture, addOrientation6(createBlankJPEG(fixture, 40, 30)))

	assert.NotContains(t, string(stored), "Exif")
}

func TestUpload_CompressesNoiseTo1MB(t *testing.T) {
	fixture := apptest.NewFixture(t)
	noise := image.NewGray(image.Rect(0, 0, 1600, 1600))
	_, _ = rand.NewChaCha8([32]byte{}).Read(noise.Pix)

	stored := uploadAndDownload(t, fixture, fixture.EncodeJPEG(noise))

	assert.LessOrEqual(t, len(stored), 1_000_000)
}

func TestUpload_AddsPhotoToDepartment(t *testing.T) {
	fixture := apptest.NewFixture(t)
	path := "/departments/" + fixture.CreateDepartment().ID + "/photos"
	fixture.AddPhoto(fixture.Employee, fixture.CreateDesk())

	created := apptest.DecodeBody[api.Photo](uploadFile(t, fixture, path, createBlankJPEG(fixture, 40, 30)), http.StatusCreated)

	assert.Equal(t, []api.Photo{created}, apptest.DecodeItems[api.Photo](fixture.SignIn(fixture.Employee).Get(path)))
}

func TestUpload_RefusesBadFileAndLeavesNothingOnDisk(t *testing.T) {
	fixture := apptest.NewFixture(t)
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)
	var pngFile bytes.Buffer
	require.NoError(t, png.Encode(&pngFile, image.NewGray(image.Rect(0, 0, 8, 8))))
	jpegFile := createBlankJPEG(fixture, 800, 600)
	testCases := []struct {
		expectedCause  string
		content        []byte
		expectedStatus int
	}{
		{"must be a JPEG", pngFile.Bytes(), http.StatusUnprocessableEntity},
		{"must be a JPEG", make([]byte, 2<<20), http.StatusUnprocessableEntity},
		{"truncated", jpegFile[:len(jpegFile)/2], http.StatusUnprocessableEntity},
		{"17 megapixels", createBlankJPEG(fixture, 4200, 4100), http.StatusRequestEntityTooLarge},
		{"15 MB", make([]byte, 16<<20), http.StatusRequestEntityTooLarge},
	}

	for _, testCase := range testCases {
		response := uploadFile(t, fixture, "/spaces/"+fixture.CreateDesk().ID+"/photos", testCase.content)

		assert.Contains(t, apptest.DecodeBody[api.Problem](response, testCase.expectedStatus).Detail, testCase.expectedCause)
	}
	assert.Empty(t, listFiles(t, fixture.Config.DataDirectory, "photos", "*"))
	assert.Empty(t, listFiles(t, temporaryDirectory, "*"))
}

func TestUpload_RefusesPhoto31OfOneSpace(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateDesk()
	for range 30 {
		fixture.AddPhoto(fixture.Employee, desk)
	}

	response := uploadFile(t, fixture, "/spaces/"+desk.ID+"/photos", createBlankJPEG(fixture, 40, 30))

	assert.Equal(t, api.ErrorCodePhotoLimit, response.GetErrorCode(http.StatusConflict))
}

func TestUpload_ReturnsFirstPhotoOnRetryAtPhotoLimit(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateDesk()
	for range 29 {
		fixture.AddPhoto(fixture.Employee, desk)
	}
	path, content := "/spaces/"+desk.ID+"/photos", createBlankJPEG(fixture, 40, 30)
	expected := apptest.DecodeBody[api.Photo](uploadFile(t, fixture, path, content), http.StatusCreated)

	actual := apptest.DecodeBody[api.Photo](uploadFile(t, fixture, path, content), http.StatusCreated)

	assert.Equal(t, expected.ID, actual.ID)
	assert.Len(t, listFiles(t, fixture.Config.DataDirectory, "photos", "*"), 30)
}
