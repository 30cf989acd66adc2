import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { ProgressBar } from '../../components/ui/progress-bar';
import type { ReportScope } from '../../data/reports/reports-repository';
import { REPORT_FORMAT_NAMES, type ReportFormat } from './report-formats';
import { useShareReportMutation } from './use-share-report-mutation';

interface ShareReportFooterProps {
  scope: ReportScope;
  format: ReportFormat;
  isDisabled: boolean;
}

export function ShareReportFooter({
  scope,
  format,
  isDisabled,
}: ShareReportFooterProps): ReactElement {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);
  const { mutate, isPending, isError } = useShareReportMutation(setProgress);

  function shareReport(): void {
    mutate({ scope, format });
  }

  return (
    <>
      {isError && !isDisabled && (
        <Banner
          colorRole="error"
          icon={CircleAlert}
          title={t('export.failed')}
          action={{ label: t('common.retry'), onPress: shareReport }}
        />
      )}
      {isPending && <ProgressBar accessibilityLabel={t('export.creating')} progress={progress} />}
      <Button
        label={
          isPending
            ? t('export.creating')
            : t('export.share', { fileType: REPORT_FORMAT_NAMES[format] })
        }
        icon={Share}
        isBusy={isPending}
        isDisabled={isDisabled}
        onPress={shareReport}
      />
    </>
  );
}
