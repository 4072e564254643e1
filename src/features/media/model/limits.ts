const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_MEDIA_COUNT = 20;
export const MAX_FILE_SIZE_BYTES = 25 * BYTES_PER_MEGABYTE;
export const VIDEO_LIMITS = { maxDurationSec: 60, maxSizeBytes: 100 * BYTES_PER_MEGABYTE };
