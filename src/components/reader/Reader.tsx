import type { TopicDocument } from '@plinth/domain/reader/document';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAccount } from '@/lib/account/context';
import type { TopicTarget } from '@/lib/navigation';
import { ReaderContext } from '@/lib/reader/reader-session';
import { useReaderSession } from '@/lib/reader/use-reader-session';
import { ThemeScope, useThemeName } from '@/lib/theme/ThemeScope';
import { HighlightSheet } from './HighlightSheet';
import { IndexDrawer } from './IndexDrawer';
import { ReaderList } from './ReaderList';
import { ReaderTopBar } from './ReaderTopBar';
import { ReadingEnvironment } from './ReadingEnvironment';
import { ReturnControl } from './ReturnControl';
import { TextSettingsSheet } from './TextSettingsSheet';

/** Longer than a table's scroll threshold, so a swipe that starts on a wide table scrolls it. */
const OPEN_INDEX_SWIPE_DISTANCE = 48;

function ReaderStatusBar() {
  const themeName = useThemeName();
  return useIsFocused() ? <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} /> : null;
}

export function Reader({ document, target }: { document: TopicDocument; target: TopicTarget }) {
  const session = useReaderSession(document, target);
  const appThemeName = useThemeName();
  const readerTheme = useStore(useAccount().preferences, (preferences) => preferences.readerTheme);
  const { top, left, right } = useSafeAreaInsets();
  const [openPanel, setOpenPanel] = useState<'index' | 'text' | 'highlight' | null>(null);
  const [annotatedBlockIndex, setAnnotatedBlockIndex] = useState(0);
  const isOpenedByLink = Boolean(target.from ?? target.heading ?? target.block ?? target.highlight);

  const closePanel = () => setOpenPanel(null);
  const annotateBlock = useCallback((blockIndex: number) => {
    setAnnotatedBlockIndex(blockIndex);
    setOpenPanel('highlight');
  }, []);
  const openIndexGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-OPEN_INDEX_SWIPE_DISTANCE)
    .failOffsetX(12)
    .failOffsetY([-20, 20])
    .onStart(() => setOpenPanel('index'));

  return (
    <ThemeScope name={readerTheme === 'app' ? appThemeName : readerTheme}>
      <ReaderContext value={session}>
        <ReaderStatusBar />
        <View
          className="flex-1 bg-surface"
          style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
          <ReaderTopBar
            onOpenIndex={() => setOpenPanel('index')}
            onOpenTextSettings={() => setOpenPanel('text')}
          />
          <ReadingEnvironment topicId={document.id}>
            <GestureDetector gesture={openIndexGesture} touchAction="pan-y">
              <View collapsable={false} className="flex-1">
                <ReaderList onAnnotate={annotateBlock} />
              </View>
            </GestureDetector>
          </ReadingEnvironment>
          <ReturnControl isOpenedByLink={isOpenedByLink} />
        </View>
        <IndexDrawer isOpen={openPanel === 'index'} onClose={closePanel} />
        <TextSettingsSheet
          appThemeName={appThemeName}
          isOpen={openPanel === 'text'}
          onClose={closePanel}
        />
        <HighlightSheet
          blockIndex={annotatedBlockIndex}
          isOpen={openPanel === 'highlight'}
          onClose={closePanel}
        />
      </ReaderContext>
    </ThemeScope>
  );
}
