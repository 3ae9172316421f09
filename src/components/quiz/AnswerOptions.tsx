import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/components/ui';

const OPTION_STATES = {
  neutral: {
    icon: Circle,
    color: 'lineStrong',
    className: 'border-line bg-surface',
    labelSuffix: '',
  },
  correct: {
    icon: CircleCheck,
    color: 'success',
    className: 'border-success bg-success-soft',
    labelSuffix: ', correct answer',
  },
  incorrect: {
    icon: CircleX,
    color: 'danger',
    className: 'border-danger bg-danger-soft',
    labelSuffix: ', your answer, incorrect',
  },
} as const;

interface AnswerOptionsProps {
  options: string[];
  correctIndex: number;
  /** Null until the user has answered. */
  chosenIndex: number | null;
  onChoose?(index: number): void;
}

export function AnswerOptions({
  options,
  correctIndex,
  chosenIndex,
  onChoose,
}: AnswerOptionsProps) {
  function getOptionState(index: number) {
    if (chosenIndex !== null && index === correctIndex) return OPTION_STATES.correct;
    return index === chosenIndex ? OPTION_STATES.incorrect : OPTION_STATES.neutral;
  }

  function chooseOption(index: number): void {
    void notificationAsync(
      index === correctIndex ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
    onChoose?.(index);
  }

  return (
    <View className="gap-2">
      {options.map((option, index) => {
        const { icon, color, className, labelSuffix } = getOptionState(index);
        return (
          <Pressable
            key={index}
            testID="answer-option"
            role="button"
            aria-label={option + labelSuffix}
            disabled={chosenIndex !== null}
            onPress={() => chooseOption(index)}
            className={`min-h-14 flex-row items-center gap-3 rounded-md border p-3 active:opacity-70 ${className}`}
          >
            <Icon icon={icon} color={color} size={22} />
            <Text className="flex-1">{option}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}
