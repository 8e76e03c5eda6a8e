import { HttpError } from './HttpError';

const IMAGE_SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

/** Handlers by OpenAPI operation id, for invoice images. */
export const mediaHandlers = {
  async uploadMedia({ user, body: form }) {
    const bytes = Buffer.from(await form.get('file').arrayBuffer());
    if (!IMAGE_SIGNATURE_PATTERN.test(bytes.toString('latin1', 0, 12))) {
      throw new HttpError(415, 'unsupported_media_type');
    }
    const path = `/media/${form.get('id')}`;
    user.shop.media.set(`${path}/${form.get('page')}`, bytes);
    return { path };
  },

  downloadMedia({ user, url, params }) {
    const bytes = user.shop.media.get(`${url}/${params.page}`);
    if (!bytes) throw new HttpError(404, 'not_found');
    return bytes;
  },
};
