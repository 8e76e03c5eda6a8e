package media_test

import (
	"crypto/sha256"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/media"
	"marguerite/server/internal/servertest"
)

const imageID = "abcdef00-0000-4000-8000-000000000000"

func startClusterWithQuota(t *testing.T, quotaBytes int) *servertest.Cluster {
	return servertest.StartCluster(t, map[string]string{"MEDIA_QUOTA_BYTES": strconv.Itoa(quotaBytes)})
}

func TestImageUploadedToOneReplicaDownloadsFromAnother(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	image := servertest.NewJPEG(media.MaxImageBytes, 1)

	path := servertest.Decode[api.Media](client.Upload(imageID, "1", image).RequireStatus(http.StatusOK)).Path
	response := cluster.StartReplica().SignIn(client).Get(path).RequireStatus(http.StatusOK)

	assert.Equal(t, "/media/"+imageID, path)
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, sha256.Sum256(image), sha256.Sum256(response.Body))
}

func TestPagesOfAnInvoiceAreSeparate(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	first, second := servertest.NewJPEG(100, 1), servertest.NewJPEG(100, 2)

	client.Upload(imageID, "1", first)
	client.Upload(imageID, "2", second)

	assert.Equal(t, first, client.Get("/media/"+imageID+"?page=1").Body)
	assert.Equal(t, second, client.Get("/media/"+imageID+"?page=2").Body)
	client.Get("/media/"+imageID+"?page=3").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRepeatedUploadCountsOnceTowardsTheQuota(t *testing.T) {
	client := startClusterWithQuota(t, 100).SignUp()

	client.Upload(imageID, "1", servertest.NewJPEG(100, 1)).RequireStatus(http.StatusOK)
	client.Upload(imageID, "1", servertest.NewJPEG(100, 1)).RequireStatus(http.StatusOK)
}

func TestUploadPastTheQuotaKeepsTheStoredImage(t *testing.T) {
	client := startClusterWithQuota(t, 100).SignUp()
	stored := servertest.NewJPEG(100, 1)
	client.Upload(imageID, "1", stored)

	client.Upload(imageID, "1", servertest.NewJPEG(101, 2)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeMediaQuotaExceeded)

	assert.Equal(t, stored, client.Get("/media/"+imageID).Body)
}

func TestConcurrentUploadsStayWithinTheQuota(t *testing.T) {
	cluster := startClusterWithQuota(t, 300)
	client := cluster.SignUp()
	var uploads sync.WaitGroup

	for range 10 {
		uploads.Go(func() { client.Upload(uuid.NewString(), "1", servertest.NewJPEG(100, 1)) })
	}
	uploads.Wait()

	files, err := os.ReadDir(filepath.Join(cluster.Settings.MediaDirectory, client.Account.ID.String()))
	require.NoError(t, err)
	assert.Len(t, files, 3)
}

func TestOnlyImagesAreAccepted(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	for _, content := range []string{"", "%PDF-1.7", "<html></html>", `<svg xmlns="http://www.w3.org/2000/svg"/>`} {
		client.Upload(imageID, "1", []byte(content)).RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
	}
}

func TestImagePastTheSizeLimitIsRefused(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	response := client.Upload(imageID, "1", servertest.NewJPEG(media.MaxImageBytes+1, 1))

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestMalformedUploadIsRefused(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	image := servertest.NewJPEG(100, 1)

	for _, response := range []servertest.Response{
		client.Upload("../outside", "1", image),
		client.Upload(imageID, "", image),
		client.Upload(imageID, "0", image),
		client.Upload(imageID, "21", image),
		client.Post("/media", "{}"),
	} {
		response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestUploadRepairsAMissingFile(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	image := servertest.NewJPEG(100, 1)
	client.Upload(imageID, "1", image)
	require.NoError(t, os.RemoveAll(filepath.Join(cluster.Settings.MediaDirectory, client.Account.ID.String())))
	client.Get("/media/"+imageID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	client.Upload(imageID, "1", image)

	assert.Equal(t, image, client.Get("/media/"+imageID).Body)
}

func TestJobFinishesAnInterruptedRemoval(t *testing.T) {
	cluster := servertest.StartCluster(t)
	accountID := uuid.New()
	directory := filepath.Join(cluster.Settings.MediaDirectory, accountID.String())
	require.NoError(t, os.Mkdir(directory, 0o700))
	require.NoError(t, media.ScheduleRemoval(cluster.DB, accountID))

	cluster.RunJobs()

	assert.NoDirExists(t, directory)
	assert.Zero(t, cluster.CountRows("media_deletions", "true"))
}
