import type {GradeReport} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatDate, formatTime} from '../../utils/formatters';
import {GradeBadge, RadioRow} from '../shared';
import {OWNER_ADJUSTED_LABEL} from './reportConstants';

interface ReportChoicesProps {
  reports: readonly GradeReport[];
  selectedId: string;
  onSelect: (reportId: string) => void;
}

export function ReportChoices({
  reports,
  selectedId,
  onSelect,
}: ReportChoicesProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Reports">
      {reports.map(({id, createdAt, overall, isOwnerAdjusted}) => (
        <RadioRow
          key={id}
          title={formatDate(createdAt)}
          subtitle={
            formatTime(createdAt) +
            (isOwnerAdjusted ? ` · ${OWNER_ADJUSTED_LABEL}` : '')
          }
          accessory={<GradeBadge grade={overall} />}
          isSelected={id === selectedId}
          onSelect={() => onSelect(id)}
        />
      ))}
    </View>
  );
}
