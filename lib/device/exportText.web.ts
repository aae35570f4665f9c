/** The browser saves it as a file, and itself replaces the characters that a file name cannot hold. */
export async function exportText(title: string, text: string): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: `${title}.txt` }).click();
  URL.revokeObjectURL(href);
  return true;
}
