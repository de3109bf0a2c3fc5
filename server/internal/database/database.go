// Package database opens the SQLite database with one write connection and a pool of readers.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"path/filepath"
	"runtime"

	"github.com/libtnb/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	// Times are stored as Unix microseconds and read as UTC.
	sharedOptions = "_pragma=busy_timeout(10000)&_time_integer_format=unix_micro&_inttotime=1&_timezone=UTC"
	readerOptions = sharedOptions + "&mode=ro"
	writerOptions = sharedOptions +
		"&_txlock=immediate&_pragma=journal_mode(WAL)&_pragma=synchronous(FULL)&_pragma=foreign_keys(1)" +
		// A checkpoint holds up the writer, and a longer log has more repeated pages to skip.
		"&_pragma=wal_autocheckpoint(8000)&_pragma=journal_size_limit(67108864)" +
		"&_pragma=secure_delete(1)" // Deleted personal data must not stay in the file.

	// Each reader has its own page cache, so more readers than processors only cost memory.
	minReaderCount            = 4
	maxPreparedStatementCount = 256
)

// DB is the open database.
type DB struct {
	readPool  *sql.DB
	writePool *sql.DB
	reader    *gorm.DB
	writer    *writer
}

// Open opens or creates the database in dataDirectory and applies pending migrations.
func Open(dataDirectory string) (*DB, error) {
	if err := createDatabaseFile(dataDirectory); err != nil {
		return nil, fmt.Errorf("create database in ALCOVE_DATA_DIR: %w", err)
	}
	path, err := filepath.Abs(filepath.Join(dataDirectory, FileName))
	if err != nil {
		return nil, fmt.Errorf("resolve database path: %w", err)
	}

	db := &DB{}
	if db.writePool, err = openPool(path, writerOptions, 1); err != nil {
		return nil, err
	}
	if db.readPool, err = openPool(path, readerOptions, max(minReaderCount, runtime.GOMAXPROCS(0))); err != nil {
		return nil, err
	}
	if err := db.connect(); err != nil {
		return nil, errors.Join(fmt.Errorf("open database %s: %w", path, err), db.Close())
	}
	return db, nil
}

func (db *DB) connect() error {
	// Migrations are scripts of several statements, which cannot be prepared.
	migrator, err := openSession(db.writePool, false)
	if err != nil {
		return err
	}
	if err := migrate(migrator); err != nil {
		return err
	}
	connection, err := db.writePool.Conn(context.Background())
	if err != nil {
		return err
	}
	db.writer = &writer{connection: connection}
	if db.writer.session, err = openSession(connection, true); err != nil {
		return err
	}
	// Savepoints would otherwise write their journal to a temporary file. Migrations, which sort whole tables, still may.
	if err := db.writer.session.Exec("PRAGMA temp_store = MEMORY").Error; err != nil {
		return err
	}
	db.reader, err = openSession(db.readPool, true)
	return err
}

// Read returns a session on the read-only pool. Its queries run to their end even if ctx ends
// first: watching ctx costs two goroutines a query, which is more than most queries.
func (db *DB) Read(ctx context.Context) *gorm.DB {
	return db.reader.WithContext(context.WithoutCancel(ctx))
}

// Close closes every connection, once a running write has ended.
func (db *DB) Close() error {
	readErr := db.readPool.Close()
	if db.writer != nil {
		// The only error is that the connection was closed before.
		_ = db.writer.runOutsideTransaction(db.closeWriteConnection)
	}
	return errors.Join(readErr, db.writePool.Close())
}

// closeWriteConnection closes the prepared statements first. While one is open, SQLite keeps the
// files open and does not merge the write-ahead log. GORM's own Close does not wait for them.
func (db *DB) closeWriteConnection() error {
	statements := db.writer.session.ConnPool.(*gorm.PreparedStmtDB).Stmts
	for _, query := range statements.Keys() {
		if statement, isCached := statements.Get(query); isCached {
			_ = statement.Close() // The only error is that of its last execution.
		}
	}
	return db.writer.connection.Close()
}

func openPool(path, options string, connectionCount int) (*sql.DB, error) {
	dsn := url.URL{Scheme: "file", Path: filepath.ToSlash(path), OmitHost: true, RawQuery: options}
	pool, err := sql.Open(sqlite.DriverName, dsn.String())
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	return pool, nil
}

func openSession(connections gorm.ConnPool, preparesStatements bool) (*gorm.DB, error) {
	return gorm.Open(sqlite.New(sqlite.Config{Conn: connections}), &gorm.Config{
		Logger:                 logger.Discard, // The default logger prints SQL values.
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		PrepareStmt:            preparesStatements,
		PrepareStmtMaxSize:     maxPreparedStatementCount,
	})
}
