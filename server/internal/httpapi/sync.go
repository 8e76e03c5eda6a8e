package httpapi

import (
	"cmp"
	"math"
	"net/http"

	"github.com/gin-gonic/gin"

	"marguerite/server/api"
	"marguerite/server/internal/records"
)

const maxSchemaVersion = 10_000

// PushRecords implements POST /sync/push.
func (h *Handlers) PushRecords(c *gin.Context, params api.PushRecordsParams) {
	if err := checkSchemaVersion(params.XSchemaVersion); err != nil {
		abortWithError(c, err)
		return
	}
	body, err := readBody(c, records.MaxBatchBytes)
	if err != nil {
		abortWithError(c, err)
		return
	}
	documents, err := records.SplitBatch(body)
	if err != nil {
		abortWithError(c, err)
		return
	}
	response, err := h.Records.Push(c.Request.Context(), getAccountID(c), params.XSchemaVersion, documents)
	respond(c, http.StatusOK, response, err)
}

// PullRecords implements GET /sync/pull.
func (h *Handlers) PullRecords(c *gin.Context, params api.PullRecordsParams) {
	if err := cmp.Or(checkSchemaVersion(params.XSchemaVersion), checkRange("since", params.Since, 0, math.MaxInt64)); err != nil {
		abortWithError(c, err)
		return
	}
	page, err := h.Records.Pull(c.Request.Context(), getAccountID(c), params.XSchemaVersion, params.Since)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Data(http.StatusOK, jsonContentType, page.EncodeJSON())
}

func checkSchemaVersion(schemaVersion int) error {
	return checkRange("X-Schema-Version", schemaVersion, 1, maxSchemaVersion)
}
