import { useNavigation, useScrollToTop } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Coins from 'lucide-react-native/icons/coins';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { version } from '../../../package.json';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LargeTitleBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { CurrencySheet } from '../../components/sheets/CurrencySheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Typography } from '../../components/Typography';
import { formatDate, toCalendarDate } from '../../domain/calendarDate';
import type { CategoryType } from '../../domain/category';
import { formatNumber } from '../../domain/text';
import { useCategories } from '../../hooks/useRecordQueries';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useTabContentStyle } from '../../theme/layout';
import { PlanStatusCard } from '../plans/PlanStatusCard';
import { ReminderSettingsRow } from '../reminders/ReminderSettingsRow';
import { CATEGORY_STYLES } from './categoryStyles';
import { RowGroup } from './RowGroup';

function CategoriesRow({ type }: { type: CategoryType }) {
  const navigation = useNavigation();
  const { data: categories } = useCategories(type);
  const { title, icon } = CATEGORY_STYLES[type];
  return (
    <ListRow
      title={title}
      value={categories && formatNumber(categories.length)}
      leading={<IconTile icon={icon} />}
      onPress={() => navigation.navigate('Categories', { type })}
    />
  );
}

function CurrencyRow() {
  const { defaultCurrency } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        title="Currency"
        subtitle="For new records"
        value={defaultCurrency}
        leading={<IconTile icon={Coins} />}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <CurrencySheet
          value={defaultCurrency}
          onChange={currency => updateSettings.mutate({ defaultCurrency: currency })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function ReadingConsentRow() {
  const { aiAlwaysAllow } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      title="Always allow AI reading"
      subtitle={
        aiAlwaysAllow ? 'On: Read with AI won’t ask first' : 'Off: you’re asked for each photo'
      }
      leading={<IconTile icon={Sparkles} />}
      value={aiAlwaysAllow}
      onChange={value => updateSettings.mutate({ aiAlwaysAllow: value })}
    />
  );
}

function formatLastExport(sharedAt: string | null): string {
  if (sharedAt === null) return 'Keep a copy somewhere safe';
  return `Last shared ${formatDate(toCalendarDate(new Date(sharedAt)))}`;
}

export function SettingsScreen() {
  const navigation = useNavigation();
  const contentStyle = useTabContentStyle();
  const { lastExportSharedAt } = useSettings();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <LargeTitleBar title="Settings" />
      <ScrollView ref={scrollViewRef} contentContainerStyle={contentStyle}>
        <View className="gap-4">
          <PlanStatusCard />
          <RowGroup title="Your home">
            <CategoriesRow type="room" />
            <CategoriesRow type="tag" />
            <CurrencyRow />
            <ReminderSettingsRow />
          </RowGroup>
          <RowGroup title="Privacy and data">
            <ReadingConsentRow />
            <ListRow
              title="Export all"
              subtitle={formatLastExport(lastExportSharedAt)}
              leading={<IconTile icon={Share} />}
              onPress={() => navigation.navigate('Export')}
            />
            <ListRow
              title="Restore from an export"
              subtitle="Move to a new phone"
              leading={<IconTile icon={ArchiveRestore} />}
              onPress={() => navigation.navigate('Restore')}
            />
          </RowGroup>
          <RowGroup title="About">
            <ListRow
              title="Privacy"
              leading={<IconTile icon={ShieldCheck} />}
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              title="Terms"
              leading={<IconTile icon={FileText} />}
              onPress={() => navigation.navigate('Terms')}
            />
          </RowGroup>
          <Typography variant="caption" color="text-secondary" className="text-center">
            Gable {version}
          </Typography>
        </View>
      </ScrollView>
    </Screen>
  );
}
