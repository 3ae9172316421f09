import { Pressable, View } from 'react-native';
import { Icon, Text, type IconComponent } from '@/components/ui';

interface HeroHeaderProps {
  icon: IconComponent;
  label: string;
  subjectName: string;
  title: string;
}

export function HeroHeader({ icon, label, subjectName, title }: HeroHeaderProps) {
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-md bg-white/15">
          <Icon icon={icon} color="onHero" size={22} />
        </View>
        <View className="flex-1">
          <Text variant="overline" color="onHero">
            {label}
          </Text>
          <Text variant="small" color="onHeroMuted" numberOfLines={1}>
            {subjectName}
          </Text>
        </View>
      </View>
      <Text variant="title" color="onHero">
        {title}
      </Text>
    </>
  );
}

interface HeroPillProps {
  label: string;
  isSecondary?: boolean;
}

/** The look of a button, for a card that is pressable as a whole. */
export function HeroPill({ label, isSecondary }: HeroPillProps) {
  return (
    <View
      className={`min-h-11 items-center justify-center rounded-full px-5 ${isSecondary ? 'border border-white/60' : 'bg-white'}`}
    >
      <Text variant="label" color={isSecondary ? 'onHero' : 'heroStart'}>
        {label}
      </Text>
    </View>
  );
}

export function HeroButton({ onPress, ...props }: HeroPillProps & { onPress(): void }) {
  return (
    <Pressable role="button" onPress={onPress} className="grow active:opacity-70">
      <HeroPill {...props} />
    </Pressable>
  );
}
