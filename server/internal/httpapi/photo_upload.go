package httpapi

import (
	"errors"
	"io/fs"
	"net/http"

	"github.com/labstack/echo/v5"

	"alcove/server/internal/apperror"
	"alcove/server/internal/photo"
)

const (
	// A larger upload waits in a temporary file.
	maxUploadMemoryBytes = 1 << 20
	multipartOverhead    = 4 << 10
)

// uploadSpacePhoto handles POST /spaces/{spaceId}/photos.
func (server *Server) uploadSpacePhoto(c *echo.Context) error {
	return server.uploadPhoto(c, photo.Subject{SpaceID: new(c.Param("spaceId"))})
}

// uploadDepartmentPhoto handles POST /departments/{departmentId}/photos.
func (server *Server) uploadDepartmentPhoto(c *echo.Context) error {
	return server.uploadPhoto(c, photo.Subject{DepartmentID: new(c.Param("departmentId"))})
}

func (server *Server) uploadPhoto(c *echo.Context, subject photo.Subject) error {
	request := c.Request()
	ctx, actor := request.Context(), getActor(request.Context())
	upload := photo.Upload{Subject: subject, IdempotencyKey: request.Header.Get("Idempotency-Key")}
	if err := server.Photos.CheckUpload(ctx, actor, upload); err != nil {
		return err
	}
	request.Body = http.MaxBytesReader(c.Response(), request.Body, photo.MaxUploadBytes+multipartOverhead)
	if err := request.ParseMultipartForm(maxUploadMemoryBytes); err != nil {
		return toUploadError(err)
	}
	defer func() { _ = request.MultipartForm.RemoveAll() }()

	header, err := c.FormFile("photo")
	if err != nil {
		return toUploadError(err)
	}
	file, err := header.Open()
	if err != nil {
		return err
	}
	defer file.Close()
	created, err := server.Photos.AddPhoto(ctx, actor, upload, file)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, toPhoto(actor, created))
}

func toUploadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return photo.ErrTooLarge.Errorf("photo must be at most %d MB", photo.MaxUploadBytes>>20)
	}
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return err
	}
	return apperror.InvalidRequest.Errorf("body must be multipart/form-data with a file in the field photo: %s", err)
}
