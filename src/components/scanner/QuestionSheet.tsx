import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listDistinctProducts, type ScanLocation, type ScanMatch } from '../../domain/scan';
import type { OpenQuestion } from '../../services/scanning/scannerState';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { MatchRow } from './MatchRow';

interface QuestionSheetProps {
  question: OpenQuestion;
  queuedScanCount: number;
  onSelectLocation: (locationName: ScanLocation) => void;
}

/** Asks which item a scan is for. Later scans stay queued until it is answered or skipped. */
export function QuestionSheet({ question, queuedScanCount, onSelectLocation }: QuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isLocationKept, setIsLocationKept] = useState(false);
  const { matches, code, submitAnswer } = question;
  const products = listDistinctProducts(matches);
  const isOneProduct = products.length === 1;
  const isLocationQuestion = question.type === 'ambiguous' && isOneProduct;

  const skipScan = (): void => submitAnswer({ type: 'skip' });

  function selectMatch(match: ScanMatch): void {
    if (isLocationQuestion && isLocationKept) onSelectLocation(match.item.locationName);
    submitAnswer({ type: 'select', match });
  }

  return (
    <Sheet
      title={t(`scanner.question.titles.${isLocationQuestion ? 'location' : question.type}`)}
      subtitle={isOneProduct ? products[0]?.item.name : t('scanner.question.sharedCode', { code })}
      onClose={skipScan}
      footer={
        <>
          {queuedScanCount > 0 && (
            <Notice tone="yellow" icon="layers" text={t('scanner.scansQueued', { count: queuedScanCount })} />
          )}
          <Button variant="secondary" label={t('scanner.question.skip')} onPress={skipScan} />
        </>
      }
    >
      {question.type === 'otherLocation' && (
        <>
          <ListGroup>
            {products.map((match) => (
              <ListRow
                key={match.item.id}
                icon="plus"
                title={
                  isOneProduct
                    ? t('scanner.question.addHere')
                    : t('scanner.question.addNamedHere', { name: match.item.name })
                }
                subtitle={question.locationName ?? t('common.noLocation')}
                onPress={() => submitAnswer({ type: 'addToLocation', match, locationName: question.locationName })}
              />
            ))}
          </ListGroup>
          <SectionHeader title={t('scanner.question.listedElsewhere')} />
        </>
      )}
      {isLocationQuestion && (
        <ListGroup>
          <SwitchRow
            title={t('scanner.question.stayInLocation')}
            subtitle={t('scanner.question.stayInLocationHelp')}
            isOn={isLocationKept}
            onChange={setIsLocationKept}
          />
        </ListGroup>
      )}
      <ListGroup>
        {matches.map((match) => (
          <MatchRow key={match.item.id} match={match} isOneProduct={isOneProduct} onPress={() => selectMatch(match)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
