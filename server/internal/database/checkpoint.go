package database

import "context"

// TruncateLog empties the write-ahead log, which holds earlier versions of pages and so deleted
// rows. If a long read, such as a backup, prevents that, later writes overwrite the log instead.
func (db *DB) TruncateLog(ctx context.Context) error {
	return db.writer.runOutsideTransaction(func() error {
		return db.writer.session.WithContext(ctx).Exec("PRAGMA wal_checkpoint(TRUNCATE)").Error
	})
}
