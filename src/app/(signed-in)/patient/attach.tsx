import { useLocalSearchParams } from 'expo-router';
import {
  AttachResultScreen,
  type AttachResultParams,
} from '@/components/patients/library/AttachResultScreen';

export default function AttachResultRoute() {
  return <AttachResultScreen {...useLocalSearchParams<AttachResultParams>()} />;
}
