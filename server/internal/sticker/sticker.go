// Package sticker produces the QR and NFC stickers of spaces, and replaces their tag codes.
package sticker

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/skip2/go-qrcode"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"alcove/server/internal/config"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

const qrPixelsPerModule = 12

// Sticker is the label and the payload for one space.
type Sticker struct {
	SpaceKey     string
	SpaceName    string
	SpaceType    model.SpaceType
	FloorName    string
	FloorLevel   int
	BuildingName string
	// URL is the payload of both the QR code and the NFC tag.
	URL string
}

// EncodeQRCode returns the QR code as a PNG image that includes its quiet zone.
func (sticker Sticker) EncodeQRCode() ([]byte, error) {
	code, err := qrcode.New(sticker.URL, qrcode.High)
	if err != nil {
		return nil, fmt.Errorf("encode QR code of space %q: %w", sticker.SpaceKey, err)
	}
	// A negative size is the number of pixels per module.
	return code.PNG(-qrPixelsPerModule)
}

// Filter selects spaces by the keys of the office import. An empty field matches every space.
type Filter struct {
	BuildingKey string
	FloorKey    string
	SpaceKeys   []string
}

// Service implements the operator's sticker commands.
type Service struct {
	db        *database.DB
	publicURL config.PublicURL
}

// NewService returns the service.
func NewService(db *database.DB, publicURL config.PublicURL) *Service {
	return &Service{db: db, publicURL: publicURL}
}

// ListStickers returns the stickers of the matching spaces, by building, floor and name. A space
// that is not bookable is included only when filter names it. No match is an error.
func (service *Service) ListStickers(ctx context.Context, organisationID string, filter Filter) ([]Sticker, error) {
	if service.publicURL == "" {
		return nil, errors.New("ALCOVE_PUBLIC_URL must be set, because each sticker holds a link to it")
	}
	filter = filter.normalizeKeys()
	var stickers []Sticker
	err := service.db.Read(ctx).Table("spaces").
		Select(`spaces.key AS space_key, spaces.name AS space_name, spaces.type AS space_type, floors.name AS floor_name,
			floors.level AS floor_level, buildings.name AS building_name, ? || '/s/' || spaces.tag_code AS url`, service.publicURL).
		Joins("JOIN floors ON floors.id = spaces.floor_id JOIN buildings ON buildings.id = floors.building_id").
		Where("spaces.organisation_id = ?", organisationID).Scopes(filter.apply).Find(&stickers).Error
	if err != nil {
		return nil, err
	}
	sortStickers(stickers)
	return stickers, filter.checkMatches(stickers)
}

// RotateTagCode gives a space a new tag code, so that its existing stickers stop working.
func (service *Service) RotateTagCode(ctx context.Context, organisationID, spaceKey string) error {
	return service.db.Write(ctx, func(tx *gorm.DB) error {
		result := tx.Model(&model.Space{}).
			Where("organisation_id = ? AND key = ?", organisationID, model.NormalizeKey(spaceKey)).
			Update("tag_code", model.NewTagCode())
		if result.Error == nil && result.RowsAffected == 0 {
			return fmt.Errorf("no space has key %q", spaceKey)
		}
		return result.Error
	})
}

func (filter Filter) normalizeKeys() Filter {
	normalized := Filter{BuildingKey: model.NormalizeKey(filter.BuildingKey), FloorKey: model.NormalizeKey(filter.FloorKey)}
	for _, spaceKey := range filter.SpaceKeys {
		normalized.SpaceKeys = append(normalized.SpaceKeys, model.NormalizeKey(spaceKey))
	}
	return normalized
}

func (filter Filter) apply(query *gorm.DB) *gorm.DB {
	if filter.BuildingKey != "" {
		query = query.Where("buildings.key = ?", filter.BuildingKey)
	}
	if filter.FloorKey != "" {
		query = query.Where("floors.key = ?", filter.FloorKey)
	}
	if len(filter.SpaceKeys) > 0 {
		return query.Where("spaces.key IN ?", filter.SpaceKeys)
	}
	return query.Where("spaces.bookable")
}

func (filter Filter) checkMatches(stickers []Sticker) error {
	for _, spaceKey := range filter.SpaceKeys {
		if !slices.ContainsFunc(stickers, func(sticker Sticker) bool { return sticker.SpaceKey == spaceKey }) {
			return fmt.Errorf("no matching space has key %q", spaceKey)
		}
	}
	if len(stickers) == 0 {
		return fmt.Errorf("no bookable space matches building key %q and floor key %q", filter.BuildingKey, filter.FloorKey)
	}
	return nil
}

func sortStickers(stickers []Sticker) {
	collator := collate.New(language.Und, collate.Numeric)
	slices.SortFunc(stickers, func(first, second Sticker) int {
		return cmp.Or(
			collator.CompareString(first.BuildingName, second.BuildingName),
			cmp.Compare(first.FloorLevel, second.FloorLevel),
			cmp.Compare(first.SpaceType, second.SpaceType),
			collator.CompareString(first.SpaceName, second.SpaceName))
	})
}
