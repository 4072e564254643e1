// The smallest contents that pass the server's content-type detection.

export const SAMPLE_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAgGBgcGBQgHBwcJCQgKDBQNDAsLDBkSEw8UHRofHh0aHBwgJC4nICIsIxwcKDcpLDAxNDQ0Hyc5PTgyPC4zNDL/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);
export const SAMPLE_MP4 = Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1');
export const SAMPLE_M4A = Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A isom', 'latin1');
export const SAMPLE_PDF = Buffer.from('%PDF-1.4\n%%EOF\n', 'latin1');
