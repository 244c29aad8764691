import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { findProofOfPurchase } from '../../../domain/photo';
import type { RecordDetail } from '../../../domain/record';
import { listRecordFacts } from '../../../domain/recordFacts';
import { useIsStackedLayout } from '../../../theme/layout';
import { ZoomButton } from '../../photos/ZoomButton';
import { AddReceiptSheet } from '../../warranties/AddReceiptSheet';
import { MissingReceiptTile } from '../../warranties/MissingReceiptTile';
import { FactGrid } from './FactGrid';

/** The receipt beside the facts that a service counter asks for. */
export function ProofOfPurchaseCard({ record }: { record: RecordDetail }) {
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  const [isAddingReceipt, setIsAddingReceipt] = useState(false);
  const receipt = findProofOfPurchase(record.photos);
  const facts = listRecordFacts(record);
  const columnClass = isStacked ? '' : 'flex-1';

  return (
    <Card testID="proof-of-purchase" className={clsx('gap-3.5 p-2.5', !isStacked && 'flex-row')}>
      {receipt ? (
        <ZoomButton
          photo={receipt}
          resizeMode={isStacked ? 'contain' : 'cover'}
          label={`Zoom ${receipt.role}`}
          onPress={() =>
            navigation.navigate('RecordPhotos', { recordId: record.id, photoId: receipt.id })
          }
          className={`min-h-64 bg-surface-muted ${columnClass}`}
        />
      ) : (
        <MissingReceiptTile
          onPress={() => setIsAddingReceipt(true)}
          className={`min-h-24 ${columnClass}`}
        />
      )}
      {facts.length > 0 && (
        <View className={isStacked ? 'px-1.5' : 'flex-1'}>
          <FactGrid facts={facts} isSingleColumn />
        </View>
      )}
      {isAddingReceipt && (
        <AddReceiptSheet recordId={record.id} onClose={() => setIsAddingReceipt(false)} />
      )}
    </Card>
  );
}
