package model

// Favourite is a space that a user has starred.
type Favourite struct {
	UserID  string `gorm:"primaryKey"`
	SpaceID string `gorm:"primaryKey"`
}
