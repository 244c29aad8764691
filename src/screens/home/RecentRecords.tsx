import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../components/Card';
import { RecordRow } from '../../components/RecordRow';
import { Section } from '../../components/Section';
import type { RecordSummary } from '../../domain/record';

export function RecentRecords({ records }: { records: RecordSummary[] }) {
  const navigation = useNavigation();
  return (
    <Section
      title="Recent records"
      action={{
        label: 'See all',
        onPress: () => navigation.navigate('Tabs', { screen: 'Records' }),
      }}
    >
      <CardList>
        {records.map(record => (
          <RecordRow
            key={record.id}
            record={record}
            onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
          />
        ))}
      </CardList>
    </Section>
  );
}
