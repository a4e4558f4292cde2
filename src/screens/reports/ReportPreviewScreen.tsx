import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumScreenGuard } from '../../components/premium/PremiumScreenGuard';
import { ReportPreviewContent } from '../../components/reports/ReportPreviewContent';
import { ShareReportButton } from '../../components/reports/ShareReportButton';
import { ActiveSessionView } from '../../components/sessions/ActiveSessionView';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { getRequiredFeature } from '../../domain/report';
import type { RootScreenProps } from '../../navigation/routes';

export function ReportPreviewScreen({ route: { params: selection } }: RootScreenProps<'ReportPreview'>): ReactElement {
  const { t } = useTranslation();
  const title = t('reports.preview.title');
  const requiredFeature = getRequiredFeature(selection);
  const content = (
    <Screen>
      <ScreenHeader title={title} />
      <ActiveSessionView fallbackHeader={null}>
        {(session) => (
          <>
            <ScreenScrollView>
              <ReportPreviewContent session={session} selection={selection} />
            </ScreenScrollView>
            <ScreenFooter>
              <ShareReportButton sessionId={session.id} selection={selection} />
            </ScreenFooter>
          </>
        )}
      </ActiveSessionView>
    </Screen>
  );
  if (!requiredFeature) return content;
  return (
    <PremiumScreenGuard feature={requiredFeature} title={title}>
      {content}
    </PremiumScreenGuard>
  );
}
