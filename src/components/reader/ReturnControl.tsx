import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon, IconButton, Text } from '@/components/ui';
import { FLOATING_SHADOW } from '@/constants/theme';
import { navigateBack } from '@/lib/navigation';
import { useReader } from '@/lib/reader/reader-session';

/** Undoes a jump within the topic, or else returns to the screen whose link opened it. */
export function ReturnControl({ isOpenedByLink }: { isOpenedByLink: boolean }) {
  const { store, undoJump, clearReturnPosition } = useReader();
  const hasJumped = useStore(store, (state) => state.returnPosition !== null);
  const [canLeaveTopic, setCanLeaveTopic] = useState(isOpenedByLink);
  const { bottom } = useSafeAreaInsets();
  if (!hasJumped && !canLeaveTopic) return null;

  return (
    <View
      className="absolute flex-row self-center rounded-full bg-accent"
      style={[FLOATING_SHADOW, { bottom: bottom + 16 }]}
    >
      <Pressable
        role="button"
        onPress={hasJumped ? undoJump : navigateBack}
        className="flex-row items-center gap-2 pl-4 active:opacity-70"
      >
        <Icon icon={Undo} color="onAccent" size={18} />
        <Text variant="label" color="onAccent">
          Back to where I was
        </Text>
      </Pressable>
      <IconButton
        icon={X}
        label="Stay here"
        color="onAccent"
        onPress={() => {
          clearReturnPosition();
          setCanLeaveTopic(false);
        }}
      />
    </View>
  );
}
