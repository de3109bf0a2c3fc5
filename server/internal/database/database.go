// Package database opens the SQLite database with one write connection and a pool of readers.
package database

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"runtime"

	"github.com/libtnb/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// FileName is the name of the database file in the data directory.
const FileName = "alcove.db"

const (
	// Times are stored as Unix microseconds and read as UTC.
	sharedOptions = "_pragma=busy_timeout(10000)&_time_integer_format=unix_micro&_inttotime=1&_timezone=UTC"
	readerOptions = sharedOptions + "&mode=ro"
	writerOptions = sharedOptions +
		"&_txlock=immediate&_pragma=journal_mode(WAL)&_pragma=synchronous(FULL)&_pragma=foreign_keys(1)" +
		"&_pragma=secure_delete(1)" // Deleted personal data must not stay in the file.

	maxPreparedStatementCount = 256
)

// DB is the open database.
type DB struct {
	reader *gorm.DB
	writer *gorm.DB
}

// Open opens or creates the database in dataDirectory and applies pending migrations.
func Open(dataDirectory string) (*DB, error) {
	if err := os.MkdirAll(dataDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create data directory: %w", err)
	}
	path, err := filepath.Abs(filepath.Join(dataDirectory, FileName))
	if err != nil {
		return nil, fmt.Errorf("resolve database path: %w", err)
	}

	writer, err := openPool(path, writerOptions, 1, &gorm.Config{})
	if err != nil {
		return nil, err
	}
	if err := migrate(writer); err != nil {
		return nil, errors.Join(err, closePool(writer))
	}
	// Only the readers prepare statements: preparing needs a free connection, and the
	// writer has none during a transaction.
	reader, err := openPool(path, readerOptions, 2*runtime.GOMAXPROCS(0),
		&gorm.Config{PrepareStmt: true, PrepareStmtMaxSize: maxPreparedStatementCount})
	if err != nil {
		return nil, errors.Join(err, closePool(writer))
	}
	return &DB{reader: reader, writer: writer}, nil
}

// Read returns a session on the read-only pool.
func (db *DB) Read(ctx context.Context) *gorm.DB {
	return db.reader.WithContext(ctx)
}

// Close closes every connection.
func (db *DB) Close() error {
	return errors.Join(closePool(db.reader), closePool(db.writer))
}

func openPool(path, options string, connectionCount int, config *gorm.Config) (*gorm.DB, error) {
	config.Logger = logger.Discard // The default logger prints SQL values.
	config.SkipDefaultTransaction = true

	dsn := url.URL{Scheme: "file", Path: filepath.ToSlash(path), OmitHost: true, RawQuery: options}
	pool, err := gorm.Open(sqlite.Open(dsn.String()), config)
	if err != nil {
		return nil, fmt.Errorf("open database %s: %w", path, err)
	}
	connections, err := pool.DB()
	if err != nil {
		return nil, err
	}
	connections.SetMaxOpenConns(connectionCount)
	connections.SetMaxIdleConns(connectionCount)
	return pool, nil
}

func closePool(pool *gorm.DB) error {
	connections, err := pool.DB()
	if err != nil {
		return err
	}
	return connections.Close()
}
