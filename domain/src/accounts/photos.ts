/** The longest side of an uploaded picture, in pixels. */
export const PHOTO_SIDE = 1600;
export const UPLOAD_PATH = "/api/uploads/";
