import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { getErrorMessage } from '@/lib/api/errors';
import { usePalette } from '@/lib/theme/ThemeScope';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  /** Nothing is rendered without a message. */
  message?: string | null;
  tone?: keyof typeof ICONS;
}

export function Notice({ message, tone = 'info' }: NoticeProps) {
  const backgroundColor = usePalette()[`${tone}Soft`];
  if (!message) return null;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className="flex-row gap-2.5 rounded-md p-3"
      style={{ backgroundColor }}
    >
      <Icon icon={ICONS[tone]} color={tone} />
      <Text variant="small" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** Shows a failed action's message, or nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}
