import { useLocalSearchParams } from 'expo-router';
import { ContentsView } from '@/features/contents/views/ContentsView';

export default function ContentsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContentsView setId={id} />;
}
