package httpapi

import (
	"context"

	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
	"alcove/server/internal/photo"
)

// ListSpacePhotos handles GET /spaces/{spaceId}/photos.
func (server *Server) ListSpacePhotos(ctx context.Context, request api.ListSpacePhotosRequestObject) (api.ListSpacePhotosResponseObject, error) {
	response, err := server.listPhotos(ctx, photo.Subject{SpaceID: &request.SpaceID})
	return api.ListSpacePhotos200JSONResponse{PhotosJSONResponse: response}, err
}

// ListDepartmentPhotos handles GET /departments/{departmentId}/photos.
func (server *Server) ListDepartmentPhotos(ctx context.Context, request api.ListDepartmentPhotosRequestObject) (api.ListDepartmentPhotosResponseObject, error) {
	response, err := server.listPhotos(ctx, photo.Subject{DepartmentID: &request.DepartmentID})
	return api.ListDepartmentPhotos200JSONResponse{PhotosJSONResponse: response}, err
}

// ListRecentPhotos handles GET /photos.
func (server *Server) ListRecentPhotos(ctx context.Context, request api.ListRecentPhotosRequestObject) (api.ListRecentPhotosResponseObject, error) {
	actor := getActor(ctx)
	photos, err := server.Photos.ListRecentPhotos(ctx, actor, getOrZero(request.Params.BeforeID))
	return api.ListRecentPhotos200JSONResponse{Items: convertItems(photos, func(recent photo.RecentPhoto) api.RecentPhoto {
		return api.RecentPhoto{
			Photo: toPhoto(actor, recent.Photo), SubjectName: recent.SubjectName, FloorName: recent.FloorName,
			BuildingName: recent.BuildingName, UploaderName: omitZero(recent.UploaderName),
		}
	})}, err
}

// GetPhotoImage handles GET /photos/{photoId}/image.
func (server *Server) GetPhotoImage(ctx context.Context, request api.GetPhotoImageRequestObject) (api.GetPhotoImageResponseObject, error) {
	file, err := server.Photos.OpenImage(ctx, getActor(ctx), request.PhotoID)
	return api.GetPhotoImage200ImageJpegResponse{Body: file}, err
}

// UpdatePhoto handles PATCH /photos/{photoId}.
func (server *Server) UpdatePhoto(ctx context.Context, request api.UpdatePhotoRequestObject) (api.UpdatePhotoResponseObject, error) {
	updated, err := server.Photos.SetHidden(ctx, getActor(ctx), request.PhotoID, request.Body.Hidden)
	return api.UpdatePhoto200JSONResponse{PhotoJSONResponse: api.PhotoJSONResponse(toPhoto(getActor(ctx), updated))}, err
}

// DeletePhoto handles DELETE /photos/{photoId}.
func (server *Server) DeletePhoto(ctx context.Context, request api.DeletePhotoRequestObject) (api.DeletePhotoResponseObject, error) {
	return api.DeletePhoto204Response{}, server.Photos.DeletePhoto(ctx, getActor(ctx), request.PhotoID)
}

func (server *Server) listPhotos(ctx context.Context, subject photo.Subject) (api.PhotosJSONResponse, error) {
	actor := getActor(ctx)
	photos, err := server.Photos.ListPhotos(ctx, actor, subject)
	return api.PhotosJSONResponse{Items: convertItems(photos, func(source model.Photo) api.Photo { return toPhoto(actor, source) })}, err
}

func toPhoto(actor model.Actor, source model.Photo) api.Photo {
	return api.Photo{
		ID:           source.ID,
		SpaceID:      source.SpaceID,
		DepartmentID: source.DepartmentID,
		URL:          "/photos/" + source.ID + "/image",
		Width:        source.Width,
		Height:       source.Height,
		CreatedAt:    source.CreatedAt,
		Hidden:       source.Hidden,
		IsOwnPhoto:   actor.IsUser(source.UploaderID),
	}
}
