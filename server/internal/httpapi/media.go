package httpapi

import (
	"errors"
	"io"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
	"marguerite/server/internal/media"
)

// maxUploadBodyBytes leaves room for the form's other fields and its boundaries.
const maxUploadBodyBytes = media.MaxImageBytes + 64<<10

// UploadMedia implements POST /media.
func (h *Handlers) UploadMedia(c *gin.Context) {
	image, err := readUploadedFile(c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	key, err := parseUploadKey(c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	err = h.Media.SaveImage(c.Request.Context(), key, image)
	respond(c, http.StatusOK, api.Media{Path: "/media/" + key.ID.String()}, err)
}

// DownloadMedia implements GET /media/{id}.
func (h *Handlers) DownloadMedia(c *gin.Context, id uuid.UUID, params api.DownloadMediaParams) {
	key := media.Key{AccountID: getAccountID(c), ID: id, Page: 1}
	if params.Page != nil {
		key.Page = *params.Page
	}
	if err := checkPageNumber(key.Page); err != nil {
		abortWithError(c, err)
		return
	}
	file, contentType, err := h.Media.OpenImage(c.Request.Context(), key)
	if err != nil {
		abortWithError(c, err)
		return
	}
	defer file.Close()
	c.Header("Content-Type", contentType)
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, file)
}

func readUploadedFile(c *gin.Context) ([]byte, error) {
	if err := limitBody(c, maxUploadBodyBytes); err != nil {
		return nil, err
	}
	header, err := c.FormFile("file")
	if err != nil {
		return nil, describeBodyError(err, "body must be multipart/form-data with the fields id, page and file")
	}
	file, err := header.Open()
	if err != nil {
		return nil, err
	}
	image, err := io.ReadAll(file)
	return image, errors.Join(err, file.Close())
}

func parseUploadKey(c *gin.Context) (media.Key, error) {
	id, err := uuid.Parse(c.PostForm("id"))
	if err != nil {
		return media.Key{}, apperror.New(api.ErrorCodeInvalidRequest, "id must be a UUID")
	}
	page, err := strconv.Atoi(c.PostForm("page"))
	if err != nil {
		return media.Key{}, apperror.New(api.ErrorCodeInvalidRequest, "page must be an integer")
	}
	return media.Key{AccountID: getAccountID(c), ID: id, Page: page}, checkPageNumber(page)
}

func checkPageNumber(page int) error {
	return checkRange("page", page, 1, media.MaxPageNumber)
}
