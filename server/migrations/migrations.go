// Package migrations embeds the versioned SQL migrations. They are append-only.
package migrations

import "embed"

// Files holds the migrations in the format of goose.
//
//go:embed *.sql
var Files embed.FS
