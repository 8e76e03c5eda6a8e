/** Thrown by a handler to answer with an error body. */
export class HttpError extends Error {
  constructor(status, code, message = code) {
    super(message);
    this.response = { status, data: { code, message } };
  }
}
