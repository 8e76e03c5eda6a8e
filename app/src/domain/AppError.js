/** A failure that callers tell apart by `code`. The message is for developers, never for users. */
export class AppError extends Error {
  /**
   * @param {string} code Stable identifier, and the key of the user text under `errors`.
   * @param {string} message
   * @param {object} [details] Values that the user text interpolates.
   */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
