const MEBIBYTE = 1024 * 1024;

/** The JSON body of a document or asset upload. A board of 10,000 strokes takes about 6 MiB. */
export const MAX_UPLOAD_BYTE_COUNT = 32 * MEBIBYTE;
export const MAX_ASSET_URI_LENGTH = 16 * MEBIBYTE;
export const MAX_THUMBNAIL_BASE64_LENGTH = MEBIBYTE;
export const MAX_DOCUMENT_ASSET_COUNT = 2000;
export const MAX_CHANGE_PAGE_SIZE = 500;
export const DEFAULT_STORAGE_QUOTA_BYTES = 1024 * MEBIBYTE;

export const MAX_FEEDBACK_BODY_LENGTH = 1000;
export const MAX_FEEDBACK_CONTACT_LENGTH = 254;

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
