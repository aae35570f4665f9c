const KB = 1024;
const MB = KB * KB;
const GB = MB * KB;

export function formatSize(bytes: number): string {
  if (bytes < KB) return `${bytes} B`;
  if (Math.round(bytes / KB) < KB) return `${Math.round(bytes / KB)} KB`;
  return Math.round(bytes / MB) < KB ? `${(bytes / MB).toFixed(1)} MB` : `${(bytes / GB).toFixed(2)} GB`;
}
