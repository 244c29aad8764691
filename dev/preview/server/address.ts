export const PREVIEW_HOST = '127.0.0.1';
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 3000);
export const PREVIEW_URL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;
export const BUNDLE_URL = `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true&minify=false`;
