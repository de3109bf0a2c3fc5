package database

import (
	"context"

	"gorm.io/gorm"
)

type afterCommitKey struct{}

// Write runs body in an immediate transaction on the single write connection, so write
// transactions never interleave. An error from body rolls the transaction back.
func (db *DB) Write(ctx context.Context, body func(tx *gorm.DB) error) error {
	var callbacks []func()
	ctx = context.WithValue(ctx, afterCommitKey{}, &callbacks)
	if err := db.writer.WithContext(ctx).Transaction(body); err != nil {
		return err
	}
	for _, callback := range callbacks {
		callback()
	}
	return nil
}

// AfterCommit runs callback once tx, which must come from Write, has committed.
// A rollback discards the callback.
func AfterCommit(tx *gorm.DB, callback func()) {
	callbacks := getCallbacks(tx)
	*callbacks = append(*callbacks, callback)
}

// RunInSavepoint runs body within tx. An error from body undoes only what body did, and
// discards the callbacks that it registered.
func RunInSavepoint(tx *gorm.DB, body func(tx *gorm.DB) error) error {
	callbacks := getCallbacks(tx)
	callbackCount := len(*callbacks)
	err := tx.Transaction(body)
	if err != nil {
		*callbacks = (*callbacks)[:callbackCount]
	}
	return err
}

func getCallbacks(tx *gorm.DB) *[]func() {
	return tx.Statement.Context.Value(afterCommitKey{}).(*[]func())
}
