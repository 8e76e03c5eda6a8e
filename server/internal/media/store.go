// Package media stores invoice images: a row for each page, and its file in a directory per account.
package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
	"marguerite/server/internal/database"
)

const (
	// MaxImageBytes limits one page.
	MaxImageBytes = 10 << 20
	// MaxPageNumber is the last page that an invoice can have.
	MaxPageNumber = 20

	maxPagesPerAccount = 50_000
)

var (
	allowedContentTypes = []string{"image/jpeg", "image/png", "image/webp"}
	errNotFound         = apperror.New(api.ErrorCodeNotFound, "the account has no image with this id and page")
)

// Store keeps images under Directory, which all replicas share.
type Store struct {
	DB         *gorm.DB
	Directory  string
	QuotaBytes int64
}

// Key identifies one page of an account's invoice.
type Key struct {
	AccountID uuid.UUID `gorm:"primaryKey"`
	ID        uuid.UUID `gorm:"primaryKey"`
	Page      int       `gorm:"primaryKey;autoIncrement:false"`
}

type mediaPage struct {
	Key
	ContentType string
	ByteCount   int64
}

// SaveImage stores image under key, in place of any earlier one. The content decides its type.
func (s *Store) SaveImage(ctx context.Context, key Key, image []byte) error {
	if len(image) > MaxImageBytes {
		return apperror.New(api.ErrorCodePayloadTooLarge, "file has %d bytes, and the limit is %d", len(image), MaxImageBytes)
	}
	page := mediaPage{Key: key, ContentType: http.DetectContentType(image), ByteCount: int64(len(image))}
	if !slices.Contains(allowedContentTypes, page.ContentType) {
		return apperror.New(api.ErrorCodeUnsupportedMediaType, "file is %s, expected one of %v", page.ContentType, allowedContentTypes)
	}
	// The lock keeps concurrent uploads within the quota, and a file from outliving its account.
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockAccount(tx, key.AccountID); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&page).Error; err != nil {
			return fmt.Errorf("save media page: %w", err)
		}
		if err := s.checkQuota(tx, key.AccountID); err != nil {
			return err
		}
		return s.writeFile(key, image)
	})
}

// OpenImage returns the file stored under key, which the caller must close.
func (s *Store) OpenImage(ctx context.Context, key Key) (file *os.File, contentType string, err error) {
	var page mediaPage
	err = s.DB.WithContext(ctx).Take(&page, "account_id = ? AND id = ? AND page = ?", key.AccountID, key.ID, key.Page).Error
	if err == nil {
		file, err = os.Open(s.getFilePath(key))
	}
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, fs.ErrNotExist) {
		return nil, "", errNotFound
	}
	return file, page.ContentType, err
}

func (s *Store) checkQuota(tx *gorm.DB, accountID uuid.UUID) error {
	var usage struct{ PageCount, ByteCount int64 }
	const usageSQL = "SELECT count(*) AS page_count, sum(byte_count) AS byte_count FROM media_pages WHERE account_id = ?"
	if err := tx.Raw(usageSQL, accountID).Scan(&usage).Error; err != nil {
		return fmt.Errorf("read media usage: %w", err)
	}
	if usage.ByteCount > s.QuotaBytes || usage.PageCount > maxPagesPerAccount {
		return apperror.New(api.ErrorCodeMediaQuotaExceeded, "an account stores at most %d bytes and %d images", s.QuotaBytes, maxPagesPerAccount)
	}
	return nil
}

// writeFile replaces the file atomically, so a reader never sees part of an image.
func (s *Store) writeFile(key Key, image []byte) error {
	directory := s.getAccountDirectory(key.AccountID)
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return fmt.Errorf("create media directory: %w", err)
	}
	file, err := os.CreateTemp(directory, "upload-*")
	if err != nil {
		return fmt.Errorf("create media file: %w", err)
	}
	_, err = file.Write(image)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return errors.Join(fmt.Errorf("write media file: %w", err), os.Remove(file.Name()))
	}
	return os.Rename(file.Name(), s.getFilePath(key))
}

func (s *Store) getAccountDirectory(accountID uuid.UUID) string {
	return filepath.Join(s.Directory, accountID.String())
}

func (s *Store) getFilePath(key Key) string {
	return filepath.Join(s.getAccountDirectory(key.AccountID), fmt.Sprintf("%s-%d", key.ID, key.Page))
}
