import { useLocalSearchParams } from 'expo-router';
import { ReadingView } from '@/features/reader/views/ReadingView';

export default function ReadingRoute() {
  const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
  return <ReadingView workId={id} at={at} />;
}
