import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PremiumScreenGuard } from '../../components/premium/PremiumScreenGuard';
import { CameraSection } from '../../components/scanner/CameraSection';
import { HandheldInput } from '../../components/scanner/HandheldInput';
import { NoMatchToast } from '../../components/scanner/NoMatchToast';
import { QuestionSheet } from '../../components/scanner/QuestionSheet';
import { ScannerPanel } from '../../components/scanner/ScannerPanel';
import { hasTextInput, ScannerSheets, type ScannerSheet } from '../../components/scanner/ScannerSheets';
import { ScannerToolbar } from '../../components/scanner/ScannerToolbar';
import { ActiveSessionView } from '../../components/sessions/ActiveSessionView';
import { FontScaleLimit } from '../../components/ui/FontScaleLimit';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateCard } from '../../components/ui/StateCard';
import { DARK_THEME } from '../../constants/theme';
import { isReadOnly, type CountSession } from '../../domain/session';
import { useScanner } from '../../hooks/scanner/useScanner';
import { useActiveSession } from '../../hooks/sessions/useActiveSession';

export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: session } = useActiveSession();
  const title = t('scanner.title');
  return (
    <PremiumScreenGuard feature="scanner" title={title}>
      {session && !isReadOnly(session) ? (
        <FontScaleLimit>
          <SessionScanner key={session.id} session={session} />
        </FontScaleLimit>
      ) : (
        <Screen>
          <ActiveSessionView fallbackHeader={<ScreenHeader title={title} />}>
            {() => (
              <StateCard icon="archive" title={t('scanner.archived.title')} message={t('scanner.archived.message')} />
            )}
          </ActiveSessionView>
        </Screen>
      )}
    </PremiumScreenGuard>
  );
}

function SessionScanner({ session }: { session: CountSession }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isFocused = useIsFocused();
  const scanner = useScanner(session.id);
  const [sheet, setSheet] = useState<ScannerSheet | null>(null);
  const { controller, question, unmatchedBarcodes } = scanner;
  const [unmatchedBarcode] = unmatchedBarcodes;

  return (
    <View style={styles.screen}>
      <CameraSection
        scanner={scanner}
        isPaused={sheet !== null || question !== null}
        onSelectLocation={() => setSheet({ name: 'location' })}
      >
        {!unmatchedBarcode && <ScannerToolbar onShowLinks={() => setSheet({ name: 'links' })} />}
      </CameraSection>
      {unmatchedBarcode && (
        <NoMatchToast
          code={unmatchedBarcode.productCode}
          unmatchedCodeCount={unmatchedBarcodes.length}
          onAddItem={() => scanner.addItem(unmatchedBarcode)}
          onLink={() => setSheet({ name: 'newLink', barcode: unmatchedBarcode })}
          onDismiss={() => controller.dismissUnmatched(unmatchedBarcode)}
        />
      )}
      <ScannerPanel session={session} scanner={scanner} onTypeCode={() => setSheet({ name: 'typeCode' })} />
      {isFocused && !hasTextInput(sheet) && <HandheldInput onCode={(code) => void controller.submitCode(code)} />}
      {isFocused && sheet && (
        <ScannerSheets sheet={sheet} sessionId={session.id} scanner={scanner} onChange={setSheet} />
      )}
      {question && (
        <QuestionSheet
          question={question}
          queuedScanCount={scanner.queuedScanCount}
          onSelectLocation={controller.selectLocation}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: DARK_THEME.colors.background },
});
