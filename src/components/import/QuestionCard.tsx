import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useColumnSamples } from '../../hooks/import/useColumnSamples';
import type { AmbiguousNumber } from '../../services/import/decimalSeparator';
import type { ImportQuestion } from '../../services/import/importPreview';
import { formatReadings, getQuestionText } from '../../services/import/questionText';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StateCard } from '../ui/StateCard';
import { MissingColumnsCard } from './MissingColumnsCard';
import type { PreviewSectionProps } from './types';

export function QuestionCard({ question, ...props }: PreviewSectionProps & { question: ImportQuestion }): ReactElement {
  const { t } = useTranslation();
  const getSampleText = useColumnSamples(props.preview.table, props.isExpectedHidden);
  switch (question.type) {
    case 'missingColumns':
      return (
        <MissingColumnsCard missingColumns={question.missingColumns} text={getQuestionText(t, question)} {...props} />
      );
    case 'decimalSeparator':
      return <DecimalQuestionCard ambiguousNumber={question.ambiguousNumber} {...props} />;
    case 'quantityColumn':
      return (
        <>
          <StateCard icon="help-circle" {...getQuestionText(t, question)} />
          <ListGroup>
            {question.headers.map((header) => (
              <ListRow
                key={header}
                title={header}
                subtitle={getSampleText(header)}
                onPress={() => props.preview.selectQuantityHeader(header)}
              />
            ))}
          </ListGroup>
        </>
      );
  }
}

function DecimalQuestionCard({
  ambiguousNumber,
  preview,
  isExpectedHidden,
}: PreviewSectionProps & { ambiguousNumber: AmbiguousNumber }): ReactElement {
  const { t } = useTranslation();
  const separator = ambiguousNumber.text.includes(',') ? ',' : '.';
  // A blind count asks about an example in place of the file's own number.
  const text = isExpectedHidden ? `1${separator}250` : ambiguousNumber.text;
  const readings = formatReadings(text);
  const { title, message } = getQuestionText(t, { type: 'decimalSeparator', ambiguousNumber });
  return (
    <StateCard
      icon="help-circle"
      title={title}
      message={
        isExpectedHidden ? t('importer.questions.decimalSeparator.exampleMessage', { text, ...readings }) : message
      }
    >
      <Button
        variant="secondary"
        label={t('importer.questions.decimalSeparator.integer', { value: readings.integer })}
        onPress={() => preview.updateChoices({ decimalSeparator: separator === ',' ? '.' : ',' })}
      />
      <Button
        variant="secondary"
        label={t('importer.questions.decimalSeparator.decimal', { value: readings.decimal })}
        onPress={() => preview.updateChoices({ decimalSeparator: separator })}
      />
    </StateCard>
  );
}
