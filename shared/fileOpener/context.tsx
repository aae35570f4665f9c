import { createContext, use, useState, type ReactNode } from 'react';
import { FileOpener } from './fileOpener';

const FileOpenerContext = createContext<FileOpener | null>(null);

export function FileOpenerProvider({ children }: { children: ReactNode }) {
  const [opener] = useState(() => new FileOpener());
  return <FileOpenerContext value={opener}>{children}</FileOpenerContext>;
}

export function useFileOpener(): FileOpener {
  const opener = use(FileOpenerContext);
  if (!opener) throw new Error('useFileOpener needs a FileOpenerProvider round it');
  return opener;
}
