import type { TFunction } from 'i18next';

import { listDecimalReadings } from '../../domain/decimalText';
import type { ImportQuestion } from './importPreview';

const MAX_LISTED_HEADER_COUNT = 30;

export interface QuestionText {
  title: string;
  message: string;
}

/** The two readings of an ambiguous number, written without grouping so that neither looks like the other. */
export function formatReadings(text: string): { decimal: string; integer: string } {
  const readings = listDecimalReadings(text);
  return { decimal: String(Math.min(...readings.map(Math.abs))), integer: String(Math.max(...readings.map(Math.abs))) };
}

export function getQuestionText(t: TFunction, question: ImportQuestion): QuestionText {
  switch (question.type) {
    case 'missingColumns':
      return {
        title: t(`importer.questions.missingColumns.${question.missingColumns}`),
        message: t('importer.questions.missingColumns.message', { headers: formatHeaders(question.headers) }),
      };
    case 'quantityColumn':
      return {
        title: t('importer.questions.quantityColumn.title'),
        message: t('importer.questions.quantityColumn.message', { headers: formatHeaders(question.headers) }),
      };
    case 'decimalSeparator': {
      const { rowNumber, text } = question.ambiguousNumber;
      return {
        title: t('importer.questions.decimalSeparator.title'),
        message: t('importer.questions.decimalSeparator.message', { rowNumber, text, ...formatReadings(text) }),
      };
    }
  }
}

function formatHeaders(headers: readonly string[]): string {
  const listedHeaders = headers.slice(0, MAX_LISTED_HEADER_COUNT);
  return listedHeaders.join(', ') + (listedHeaders.length < headers.length ? ', …' : '');
}
