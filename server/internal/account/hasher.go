package account

import (
	"crypto/rand"
	"errors"
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
)

const maxPasswordBytes = 72

// PasswordHasher hashes and compares passwords with bcrypt.
type PasswordHasher struct {
	cost      int
	dummyHash string
}

// NewPasswordHasher returns a hasher with the given bcrypt cost.
func NewPasswordHasher(cost int) (*PasswordHasher, error) {
	hasher := &PasswordHasher{cost: cost}
	var err error
	hasher.dummyHash, err = hasher.hashPassword(rand.Text())
	return hasher, err
}

func (h *PasswordHasher) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	if errors.Is(err, bcrypt.ErrPasswordTooLong) {
		return "", apperror.New(api.ErrorCodeInvalidRequest, "password exceeds %d bytes", maxPasswordBytes)
	}
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// isMatch takes as long for the empty hash of an unknown account as for a real one.
func (h *PasswordHasher) isMatch(hash, password string) bool {
	if hash == "" {
		hash = h.dummyHash
	}
	// bcrypt's comparison ignores the bytes past its limit.
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil && len(password) <= maxPasswordBytes
}
