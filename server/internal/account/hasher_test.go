package account

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

func TestPasswordWithExtraBytesPastTheLimitDoesNotMatch(t *testing.T) {
	hasher, err := NewPasswordHasher(bcrypt.MinCost)
	require.NoError(t, err)
	password := strings.Repeat("a", maxPasswordBytes)
	hash, err := hasher.hashPassword(password)
	require.NoError(t, err)

	assert.True(t, hasher.isMatch(hash, password))
	assert.False(t, hasher.isMatch(hash, password+"b"))
}

func TestUnknownAccountIsComparedAtTheConfiguredCost(t *testing.T) {
	hasher, err := NewPasswordHasher(bcrypt.MinCost + 1)
	require.NoError(t, err)

	cost, err := bcrypt.Cost([]byte(hasher.dummyHash))

	require.NoError(t, err)
	assert.Equal(t, bcrypt.MinCost+1, cost)
}
