import { formatCell, getRowTarget, listVisibleColumns } from '@siltline/domain/reports';
import type { Report, ReportSection } from '@siltline/domain/reports';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText, RowGroup } from '../../components';
import { useOpenTarget } from './use-open-target';

interface ReportSectionCardProps {
  report: Report;
  section: ReportSection;
}

export function ReportSectionCard({ report, section }: ReportSectionCardProps): ReactElement {
  const openTarget = useOpenTarget();
  const columns = listVisibleColumns(report);
  return (
    <RowGroup title={section.heading}>
      {section.rows.map((row) => {
        const [label, value] = columns.map((column) => formatCell(column, row));
        const target = getRowTarget(report, row);
        return (
          <Pressable
            key={label}
            role={target ? 'button' : undefined}
            aria-label={`${label}: ${value}`}
            onPress={() => target && openTarget(target)}
            className={`min-h-12 flex-row items-center gap-3 px-[18px] py-2 ${target ? 'active:bg-primary-tint' : ''}`}
          >
            <AppText className="flex-1">{label}</AppText>
            <AppText
              variant="heading"
              color={target ? 'primary' : 'default'}
              className={target ? 'underline' : ''}
            >
              {value}
            </AppText>
          </Pressable>
        );
      })}
    </RowGroup>
  );
}
