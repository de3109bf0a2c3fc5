package main

import (
	"context"
	"fmt"
	"io/fs"
	"os"
	"strings"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"alcove/server/dev/demo"
	"alcove/server/internal/importer"
)

func (server *devServer) loadOffices(ctx context.Context, options options) error {
	for _, directory := range options.officeDirectories {
		if err := server.importOffice(ctx, os.DirFS(directory)); err != nil {
			return fmt.Errorf("import %s: %w", directory, err)
		}
	}
	if len(options.officeDirectories) == 0 {
		if err := server.loadDemoOffice(ctx); err != nil {
			return fmt.Errorf("load the demo office: %w", err)
		}
	}
	return server.setPasswords(ctx, options.password)
}

func (server *devServer) loadDemoOffice(ctx context.Context) error {
	for _, directory := range demo.OfficeDirectories {
		files, err := fs.Sub(demo.Files, directory)
		if err != nil {
			return err
		}
		if err := server.importOffice(ctx, files); err != nil {
			return err
		}
	}
	seeder, err := demo.NewSeeder(ctx, server.app)
	if err != nil {
		return err
	}
	if err := seeder.SeedPhotos(ctx); err != nil {
		return err
	}
	server.seeder = seeder
	return seeder.Seed(ctx)
}

func (server *devServer) importOffice(ctx context.Context, files fs.FS) error {
	office, err := importer.Read(files)
	if err != nil {
		return err
	}
	_, err = server.app.Importer.Import(ctx, office, importer.Options{})
	return err
}

func (server *devServer) setPasswords(ctx context.Context, password string) error {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.MinCost)
	if err != nil {
		return fmt.Errorf("hash --password: %w", err)
	}
	return server.app.DB.Write(ctx, func(tx *gorm.DB) error {
		return tx.Exec("UPDATE users SET password_hash = ?", string(hash)).Error
	})
}

func describeLogins(options options) string {
	var text strings.Builder
	fmt.Fprintf(&text, "Every user has the password %q\n", options.password)
	if len(options.officeDirectories) == 0 {
		for _, login := range demo.Logins {
			fmt.Fprintf(&text, "  %-24s%s\n", login.Email, login.Description)
		}
	}
	return text.String()
}
