import type { ReactElement } from 'react';

import type { Barcode } from '../../domain/barcode';
import type { BarcodeLink } from '../../domain/scan';
import type { Scanner } from '../../hooks/scanner/useScanner';
import { BarcodeLinksSheet } from './BarcodeLinksSheet';
import { LinkBarcodeSheet } from './LinkBarcodeSheet';
import { ScanLocationSheet } from './ScanLocationSheet';
import { TypeCodeSheet } from './TypeCodeSheet';

export type ScannerSheet =
  | { name: 'location' | 'typeCode' | 'links' }
  | { name: 'newLink'; barcode: Barcode }
  | { name: 'editLink'; link: BarcodeLink };

export function hasTextInput(sheet: ScannerSheet | null): boolean {
  return sheet?.name === 'typeCode' || sheet?.name === 'newLink' || sheet?.name === 'editLink';
}

interface ScannerSheetsProps {
  sheet: ScannerSheet;
  sessionId: string;
  scanner: Scanner;
  onChange: (sheet: ScannerSheet | null) => void;
}

/** Renders the sheet that the user has opened. */
export function ScannerSheets({ sheet, sessionId, scanner, onChange }: ScannerSheetsProps): ReactElement {
  const { controller, locationName } = scanner;
  const closeSheet = (): void => onChange(null);
  const showLinks = (): void => onChange({ name: 'links' });

  function rescanBarcode(barcode: Barcode): void {
    closeSheet();
    controller.dismissUnmatched(barcode);
    void controller.submitCode(barcode.text);
  }

  switch (sheet.name) {
    case 'location':
      return (
        <ScanLocationSheet
          sessionId={sessionId}
          selectedLocationName={locationName}
          onSelect={controller.selectLocation}
          onClose={closeSheet}
        />
      );
    case 'typeCode':
      return <TypeCodeSheet onSubmit={(code) => void controller.submitCode(code)} onClose={closeSheet} />;
    case 'links':
      return (
        <BarcodeLinksSheet
          sessionId={sessionId}
          onEdit={(link) => onChange({ name: 'editLink', link })}
          onClose={closeSheet}
        />
      );
    case 'editLink':
      return (
        <LinkBarcodeSheet
          sessionId={sessionId}
          barcode={sheet.link.barcode}
          oldLink={sheet.link}
          onSaved={showLinks}
          onClose={showLinks}
        />
      );
    case 'newLink':
      return (
        <LinkBarcodeSheet
          sessionId={sessionId}
          barcode={sheet.barcode.productCode}
          onSaved={() => rescanBarcode(sheet.barcode)}
          onClose={closeSheet}
        />
      );
  }
}
