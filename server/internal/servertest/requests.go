package servertest

import (
	"bytes"
	"errors"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
)

// NewJPEG returns a JPEG signature followed by fill, byteCount bytes in all.
func NewJPEG(byteCount int, fill byte) []byte {
	image := bytes.Repeat([]byte{fill}, byteCount)
	copy(image, "\xff\xd8\xff")
	return image
}

// Upload sends content to POST /media, under a file name that must not affect where it is stored.
func (c *Client) Upload(id, page string, content []byte) Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "../invoice.jpg")
	require.NoError(c.t, err)
	_, err = file.Write(content)
	require.NoError(c.t, errors.Join(err, form.WriteField("id", id), form.WriteField("page", page), form.Close()))
	return c.sendWithType(http.MethodPost, "/media", form.FormDataContentType(), &body)
}

// NewOrder returns a valid order mail with a new id.
func NewOrder() api.OrderMailRequest {
	return api.OrderMailRequest{
		ID:       uuid.New(),
		To:       "orders@supplier.example",
		ShopName: "Fleurs d’Élise",
		Subject:  "Commande du 12 février",
		Text:     "Bonjour,\n75 × Rose Red Naomi\n",
	}
}
