/** What a file manager hides is no book, and may be thousands of files: `.git`, a sync tool's old versions, the trash. */
export const isHiddenPath = (path: string): boolean => /(?:^|\/)\./.test(path);
