import { AppError } from '../../src/domain/AppError';

const DEFAULT_OCR_URL = 'http://127.0.0.1:8082';

/** Reads an image through server.js. The page's `?ocrUrl=` parameter overrides its address. */
async function readText(imageUri) {
  const ocrUrl = new URLSearchParams(window.location.search).get('ocrUrl') ?? DEFAULT_OCR_URL;
  try {
    const image = await (await fetch(imageUri)).blob();
    const response = await fetch(`${ocrUrl}/read`, { method: 'POST', body: image });
    const { fragments, message } = await response.json();
    if (!response.ok) throw new Error(message);
    return fragments;
  } catch (error) {
    throw new AppError('text_recognition_failed', `OCR at ${ocrUrl} failed: ${error.message}`);
  }
}

export const textReader = { readText };
