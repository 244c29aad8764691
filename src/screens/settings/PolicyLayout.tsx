import { View } from 'react-native';
import { Logo } from '../../components/artwork/Logo';
import { CardList } from '../../components/Card';
import type { IconSource } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen, ScreenContent } from '../../components/Screen';
import { Typography } from '../../components/Typography';

export interface PolicySection {
  icon: IconSource;
  heading: string;
  text: string;
}

interface PolicyLayoutProps {
  title: string;
  headline: string;
  summary: string;
  sections: PolicySection[];
}

/** The layout of Privacy and Terms. */
export function PolicyLayout({ title, headline, summary, sections }: PolicyLayoutProps) {
  return (
    <Screen>
      <NavigationBar title={title} />
      <ScreenContent>
        <View className="gap-2 rounded-panel bg-brand p-5">
          <Logo size={40} />
          <Typography variant="title" color="on-brand">
            {headline}
          </Typography>
          <Typography color="on-brand-secondary">{summary}</Typography>
        </View>
        <CardList>
          {sections.map(({ icon, heading, text }) => (
            <View key={heading} className="gap-2.5 px-3.5 py-4">
              <View className="flex-row items-center gap-3">
                <IconTile icon={icon} />
                <Typography variant="strong" role="heading" className="flex-1">
                  {heading}
                </Typography>
              </View>
              <Typography color="text-secondary">{text}</Typography>
            </View>
          ))}
        </CardList>
      </ScreenContent>
    </Screen>
  );
}
