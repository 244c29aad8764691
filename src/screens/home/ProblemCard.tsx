import { Pressable, View } from 'react-native';
import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { RecordThumbnail } from '../../components/RecordThumbnail';
import { Typography } from '../../components/Typography';
import { WarrantyChip } from '../../components/WarrantyChip';
import { useToday } from '../../contexts/TodayContext';
import type { RecordFact } from '../../domain/recordFacts';
import { KIND_LABELS } from '../../domain/recordLabels';
import { listMatchFacts, type ProblemMatch } from '../../domain/search/problemMatch';
import { joinParts } from '../../domain/text';
import { getWarrantyStatus, WARRANTY_STATUS_LABELS } from '../../domain/warranty';
import { formatExcerpt, ExcerptText } from './ExcerptText';
import { LastContractorRow } from './LastContractorRow';

function FactPanel({ facts }: { facts: RecordFact[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2 rounded-control bg-background px-3.5 py-2.5">
      {facts.map(({ label, value, isIdentifier }) => (
        <View key={label} className="min-w-24 max-w-full grow">
          <LabeledValue
            label={label}
            value={value}
            variant={isIdentifier ? 'identifier' : 'strong'}
          />
        </View>
      ))}
    </View>
  );
}

interface ProblemCardProps {
  match: ProblemMatch;
  isBestMatch: boolean;
  onPress: () => void;
}

export function ProblemCard({ match, isBestMatch, onPress }: ProblemCardProps) {
  const { title, kind, excerpt, lastContractor } = match;
  const warrantyStatus = getWarrantyStatus(match.warrantyExpires, useToday());
  const subtitle = joinParts([match.brand, match.roomName]) || KIND_LABELS[kind];
  const facts = listMatchFacts(match);
  const labelParts = [
    title,
    subtitle,
    `Warranty: ${WARRANTY_STATUS_LABELS[warrantyStatus]}`,
    ...facts.map(({ label, value }) => `${label} ${value}`),
    excerpt && formatExcerpt(excerpt),
  ];

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={joinParts(labelParts, ', ')}
        onPress={() => onPress()}
        className="gap-3 p-3.5 active:bg-surface-muted"
      >
        <View className="flex-row items-center gap-3">
          <RecordThumbnail kind={kind} thumbnailPath={match.thumbnailPath} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
            <View className="max-w-full">
              <Typography variant="heading" numberOfLines={3}>
                {title}
              </Typography>
              <Typography variant="caption" color="text-secondary">
                {subtitle}
              </Typography>
            </View>
            <WarrantyChip status={warrantyStatus} />
          </View>
        </View>
        {excerpt && <ExcerptText excerpt={excerpt} />}
        {facts.length > 0 && <FactPanel facts={facts} />}
      </Pressable>
      {lastContractor && (
        <LastContractorRow contractor={lastContractor} isPrimary={isBestMatch} onPress={onPress} />
      )}
    </Card>
  );
}
