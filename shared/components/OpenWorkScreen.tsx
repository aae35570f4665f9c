import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useOpenReading, type OpenReading } from '@/lib/reading/openReading';
import { ScreenFrame } from './ScreenFrame';
import { TitleBar } from './TitleBar';

interface Props {
  title: string;
  children: (open: OpenReading) => ReactNode;
}

/** A screen about the work that is open in the Reader beneath it. A reloaded browser tab has none. */
export function OpenWorkScreen({ title, children }: Props) {
  const open = useOpenReading();
  if (!open) return <Redirect href="/" />;
  return (
    <ScreenFrame>
      <TitleBar title={title} />
      {children(open)}
    </ScreenFrame>
  );
}
