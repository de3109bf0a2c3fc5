package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"sync"
	"sync/atomic"

	"gorm.io/gorm"
)

// maxGroupSize bounds how long the first write of a group waits for its commit.
const maxGroupSize = 32

// writer runs writes one at a time on one connection. Writes that queue up behind each other
// share a transaction, each in its own savepoint, and so share one sync to disk.
type writer struct {
	connection *sql.Conn
	// session keeps its prepared statements across transactions, because it stays on connection.
	session      *gorm.DB
	waitingCount atomic.Int32
	mutex        sync.Mutex
	// group is nil between transactions.
	group *commitGroup
}

// commitGroup is the writes of one transaction.
type commitGroup struct {
	size int
	// done is closed once the transaction has ended, with err unless it was committed.
	done chan struct{}
	err  error
}

// write returns once the transaction that ran body has ended.
func (writer *writer) write(ctx context.Context, body func(tx *gorm.DB) error) error {
	group, err := writer.runInGroup(ctx, body)
	<-group.done
	if group.err != nil {
		// A refusal may rest on writes that were lost with the transaction, so only its text is kept.
		return fmt.Errorf("transaction failed: %s", errors.Join(err, group.err).Error())
	}
	return err
}

func (writer *writer) runInGroup(ctx context.Context, body func(tx *gorm.DB) error) (*commitGroup, error) {
	writer.waitingCount.Add(1)
	writer.mutex.Lock()
	defer writer.mutex.Unlock()
	writer.waitingCount.Add(-1)

	if writer.group == nil {
		writer.group = &commitGroup{done: make(chan struct{}), err: writer.session.Exec("BEGIN IMMEDIATE").Error}
	}
	group := writer.group
	group.size++
	defer writer.endGroupIfLast()
	if group.err != nil {
		return group, nil
	}
	if err := ctx.Err(); err != nil {
		return group, err
	}

	// Interrupting a statement would roll back the whole group, so ctx is checked again afterwards.
	return group, writer.runInSavepoint(writer.session.WithContext(context.WithoutCancel(ctx)), func(tx *gorm.DB) error {
		if err := body(tx); err != nil {
			return err
		}
		return ctx.Err()
	})
}

// runInSavepoint undoes the work of body when it fails or panics.
func (writer *writer) runInSavepoint(tx *gorm.DB, body func(tx *gorm.DB) error) error {
	// Once the transaction is lost, SAVEPOINT would begin a new one and RELEASE would commit it.
	if writer.group.err == nil {
		writer.group.err = tx.Exec("SAVEPOINT write").Error
	}
	if writer.group.err != nil {
		return writer.group.err
	}
	hasSucceeded := false
	defer func() {
		// These fail when SQLite has rolled back the whole transaction, as it can on a full disk.
		if !hasSucceeded {
			writer.group.err = errors.Join(writer.group.err, tx.Exec("ROLLBACK TO write").Error)
		}
		writer.group.err = errors.Join(writer.group.err, tx.Exec("RELEASE write").Error)
	}()
	err := body(tx)
	hasSucceeded = err == nil
	return err
}

// endGroupIfLast leaves the transaction open only for a write that is already waiting.
func (writer *writer) endGroupIfLast() {
	group := writer.group
	if group.err == nil && group.size < maxGroupSize && writer.waitingCount.Load() > 0 {
		return
	}
	if group.err == nil {
		group.err = writer.session.Exec("COMMIT").Error
	}
	if group.err != nil {
		writer.session.Exec("ROLLBACK") // It fails when SQLite has rolled back already.
	}
	writer.group = nil
	close(group.done)
}

// runOutsideTransaction runs action on the connection while no transaction is open.
func (writer *writer) runOutsideTransaction(action func() error) error {
	for {
		writer.mutex.Lock()
		group := writer.group
		if group == nil {
			defer writer.mutex.Unlock()
			return action()
		}
		writer.mutex.Unlock()
		<-group.done
	}
}
