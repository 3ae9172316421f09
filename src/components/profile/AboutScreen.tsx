import Constants from 'expo-constants';
import { View } from 'react-native';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { BrandMark, Card, Heading, Text } from '@/components/ui';

const SECTIONS = [
  {
    title: 'The content',
    paragraphs: [
      'The content is model-written and has not yet been reviewed by a clinician. Check it against your course and current guidelines before you act on it.',
      'The pictures are drawings, not photographs.',
    ],
  },
  {
    title: 'Credits',
    paragraphs: [
      'Plus Jakarta Sans © The Plus Jakarta Sans Project Authors, and Literata © The Literata Project Authors, both under the SIL Open Font License 1.1.',
      'Icons from Lucide © Lucide Contributors, under the ISC License. Some derive from Feather © Cole Bemis, under the MIT License.',
    ],
  },
];

export function AboutScreen() {
  return (
    <Screen title="About">
      {/* With no control inside it, the scroll view must take focus for a keyboard to scroll it. */}
      <ScreenScroll tabIndex={0}>
        <View className="items-center gap-1 py-3">
          <BrandMark size={64} />
          <Heading variant="title" className="pt-2">
            Plinth
          </Heading>
          <Text variant="small" color="muted">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
        {SECTIONS.map(({ title, paragraphs }) => (
          <Card key={title} className="gap-2">
            <Heading>{title}</Heading>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
