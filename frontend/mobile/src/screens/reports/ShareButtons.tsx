import { getReportFileName, listFileFormats } from '@siltline/domain/reports';
import type { Report, ReportFileFormat, ReportQuery } from '@siltline/domain/reports';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, showErrorToast } from '../../components';
import { useDependencies } from '../../dependencies';
import { useApiClient, useSettings } from '../../sync';

/** Without a charset parameter, which Android's share targets do not match. */
const CONTENT_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };

interface ShareButtonsProps {
  report: Report;
  path: string;
  query: ReportQuery;
}

export function ShareButtons({ report, path, query }: ShareButtonsProps): ReactElement {
  const apiClient = useApiClient();
  const { sharing } = useDependencies();
  const { timeZone } = useSettings();
  const [pendingFormat, setPendingFormat] = useState<ReportFileFormat | null>(null);

  async function shareReport(format: ReportFileFormat): Promise<void> {
    const { limit, ...allRowsQuery } = query;
    setPendingFormat(format);
    try {
      const { bytes } = await apiClient.requestBinary({ path, query: { ...allRowsQuery, format } });
      const fileName = getReportFileName(report, format, timeZone);
      await sharing.shareContent({ fileName, contentType: CONTENT_TYPES[format], content: bytes });
    } catch (error) {
      showErrorToast(error);
    } finally {
      setPendingFormat(null);
    }
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      {listFileFormats(report.reportType).map((format) => (
        <View key={format} className="grow">
          <Button
            label={`Share ${format.toUpperCase()}`}
            icon="share-outline"
            isLoading={pendingFormat === format}
            disabled={pendingFormat !== null}
            onPress={() => shareReport(format)}
          />
        </View>
      ))}
    </View>
  );
}
