import { router, type Href } from 'expo-router';
import { Card, IconTile, ListRow, type IconComponent } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export interface SettingsLink {
  title: string;
  href: Href;
  icon: IconComponent;
  tone?: Tone;
  detail?: string;
  isHidden?: boolean;
}

export function SettingsGroup({ links }: { links: SettingsLink[] }) {
  const visibleLinks = links.filter((link) => !link.isHidden);
  return (
    <Card isFlush>
      {visibleLinks.map(({ title, detail, href, icon, tone }, index) => (
        <ListRow
          key={title}
          title={title}
          detail={detail}
          leading={<IconTile icon={icon} tone={tone} size={36} />}
          hasDivider={index > 0}
          onPress={() => router.navigate(href)}
        />
      ))}
    </Card>
  );
}
