import type { Scale } from '@plinth/domain/content/scale';
import { formatTotal, type ScaleItem } from '@plinth/domain/scales/scoring';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge, Card, ChoiceRow, Notice, Slider, Text } from '@/components/ui';

interface InputProps {
  scale: Scale;
  item: ScaleItem;
  optionIndex: number | null;
  onSelect(optionIndex: number): void;
}

function RadioInput({ scale, item, optionIndex, onSelect }: InputProps) {
  return (
    <View role="radiogroup" aria-label={item.text} className="gap-2">
      {item.options.map((option, index) => (
        <ChoiceRow
          key={index}
          label={option.label}
          isSelected={index === optionIndex}
          onPress={() => onSelect(index)}
          trailing={
            <Text variant="label" color="muted">
              {formatTotal(scale, option.points)}
            </Text>
          }
        />
      ))}
    </View>
  );
}

/** The schema guarantees that a slider option's points equal its index. */
function SliderInput({ item, optionIndex, onSelect }: InputProps) {
  const maxIndex = item.options.length - 1;
  return (
    <View className="gap-1">
      <View className="min-h-9 items-center justify-center">
        {optionIndex === null ? (
          <Text variant="small" color="muted">
            Tap or drag to answer
          </Text>
        ) : (
          <Text variant="display" color="accent">
            {optionIndex}
          </Text>
        )}
      </View>
      <Slider label={item.text} min={0} max={maxIndex} value={optionIndex} onChange={onSelect} />
      <View className="flex-row gap-4">
        <Text variant="small" color="muted" className="flex-1">
          0: {item.options[0]?.label}
        </Text>
        <Text variant="small" color="muted" className="flex-1 text-right">
          {maxIndex}: {item.options[maxIndex]?.label}
        </Text>
      </View>
    </View>
  );
}

interface ScaleItemCardProps extends Omit<InputProps, 'onSelect'> {
  itemIndex: number;
  /** Marks the item as one that withholds the total. */
  isFlagged: boolean;
  onAnswer(itemIndex: number, optionIndex: number): void;
}

/** Memoised, so that an answer re-renders one card of up to 25. */
export const ScaleItemCard = memo(function ScaleItemCard({
  itemIndex,
  isFlagged,
  onAnswer,
  ...inputProps
}: ScaleItemCardProps) {
  const { scale, item } = inputProps;
  const Input = item.input === 'slider' ? SliderInput : RadioInput;
  const position = `${itemIndex + 1} of ${scale.items.length}`;
  return (
    <Card testID={`scale-item-${itemIndex}`} className="gap-3">
      <View className="gap-1">
        {scale.items.length > 1 && (
          <View className="min-h-6 flex-row items-center gap-2">
            <Text variant="overline" color="muted" className="flex-1">
              {item.subscale ? `${position} · ${item.subscale}` : position}
            </Text>
            {isFlagged && <Badge tone="warning" label="Not answered" />}
          </View>
        )}
        <Text variant="strong">{item.text}</Text>
      </View>
      <Input {...inputProps} onSelect={(optionIndex) => onAnswer(itemIndex, optionIndex)} />
      {inputProps.optionIndex !== null && (
        <Notice tone="danger" message={item.options[inputProps.optionIndex]?.alert} />
      )}
    </Card>
  );
});
