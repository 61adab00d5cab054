export const MAX_JSON_BYTES = 512 * 1024;
export const MAX_SOCKET_FRAME_BYTES = 4 * 1024;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_SAMPLES_PER_RECORD = 1500;
export const MAX_SOURCES_PER_DAY = 20;
export const MAX_GROUPS_PER_MEMBER = 20;
export const MAX_GROUP_MEMBERS = 50;
