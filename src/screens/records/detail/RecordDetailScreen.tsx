import { DetailHeading } from '../../../components/DetailHeading';
import { FallbackScreen } from '../../../components/FallbackScreen';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen, ScreenContent } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { getLastContractor } from '../../../domain/contractor';
import { KIND_LABELS } from '../../../domain/recordLabels';
import { joinParts } from '../../../domain/text';
import { useRecordDetail } from '../../../hooks/useRecordQueries';
import type { RootScreenProps } from '../../../navigation/types';
import { RecordTasks } from '../../maintenance/RecordTasks';
import { CoverageSummary } from '../../warranties/CoverageSummary';
import { FactsCard } from './FactsCard';
import { AddPhotoRow, PhotoGallery } from './PhotoGallery';
import { ProofOfPurchaseCard } from './ProofOfPurchaseCard';
import { RecordActions } from './RecordActions';
import { RecordFooter } from './RecordFooter';
import { ContractorCard, NotesCard, ParentRecordCard } from './RecordInfoCards';
import { ServiceHistory } from './ServiceHistory';

export function RecordDetailScreen({ navigation, route }: RootScreenProps<'RecordDetail'>) {
  const query = useRecordDetail(route.params.recordId);
  const record = query.data;
  if (!record) return <FallbackScreen subject="record" query={query} />;

  const { warrantyExpires } = record;
  const isWarrantyFirst = route.params.emphasis === 'warranty' && warrantyExpires !== null;
  const contractor = getLastContractor(record, record.serviceEntries);
  const hasFooter = isWarrantyFirst || Boolean(contractor?.phone);
  const gallery = record.photos.length > 0 && <PhotoGallery record={record} />;
  const openRecord = (recordId: string) => navigation.push('RecordDetail', { recordId });
  const hasServiceEntries = record.serviceEntries.length > 0;
  const serviceHistory = <ServiceHistory record={record} onOpenRecord={openRecord} />;
  const hasTasks = record.taskCount > 0;
  const tasks = <RecordTasks recordId={record.id} hasTasks={hasTasks} />;

  return (
    <Screen>
      <NavigationBar>
        <RecordActions record={record} />
      </NavigationBar>
      <ScreenContent hasFooter={hasFooter}>
        {!isWarrantyFirst && gallery}
        <DetailHeading
          overline={joinParts([KIND_LABELS[record.kind], record.roomName])}
          title={record.title}
        />
        {isWarrantyFirst ? (
          <>
            <CoverageSummary startDate={record.eventDate} expires={warrantyExpires} />
            <ProofOfPurchaseCard record={record} />
          </>
        ) : (
          <FactsCard record={record} />
        )}
        <ParentRecordCard parentRecordId={record.parentRecordId} onOpenRecord={openRecord} />
        <ContractorCard
          record={record}
          hasCallButton={record.contractorPhone !== contractor?.phone}
        />
        {hasServiceEntries && serviceHistory}
        {hasTasks && tasks}
        <NotesCard record={record} />
        {!hasServiceEntries && serviceHistory}
        {!hasTasks && tasks}
        {isWarrantyFirst && gallery && <Section title="Photos">{gallery}</Section>}
        <AddPhotoRow record={record} />
      </ScreenContent>
      {hasFooter && (
        <RecordFooter record={record} contractor={contractor} isWarrantyFirst={isWarrantyFirst} />
      )}
    </Screen>
  );
}
