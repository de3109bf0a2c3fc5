package colleague

import "gorm.io/gorm"

// OptimizeSearchIndex merges the segments that many writes to users leave in the name index. Triggers keep
// the index correct without it, but a search seeks in every segment.
func OptimizeSearchIndex(tx *gorm.DB) error {
	return tx.Exec("INSERT INTO user_search (user_search) VALUES ('optimize')").Error
}
