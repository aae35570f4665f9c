import { useLocalSearchParams } from 'expo-router';
import { FontsView } from '@/features/fonts/views/FontsView';

export default function FontsRoute() {
  const { added } = useLocalSearchParams<{ added?: string }>();
  return <FontsView added={added} />;
}
